import { randomUUID } from 'node:crypto';
import type { Channel } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Caller } from '../auth/caller';
import { getChannelWithSite, toChannel } from './manage-channels';
import { buildTestMessage } from './messages/message';
import { channels } from './schema';
import { sendToChannel } from './send-to-channel';

/** Makes one attempt, because the lead is waiting for the result. */
export async function testChannel(
  context: Context,
  caller: Caller,
  channelId: string,
): Promise<Channel> {
  const { db, clock } = context;
  const { channel, site } = await getChannelWithSite(db, caller, channelId);
  const failure = await sendToChannel(context, channel, buildTestMessage(site, clock.now()), {
    messageKey: `test.${randomUUID()}`,
  });

  await db
    .update(channels)
    .set({
      lastTestAt: clock.now(),
      lastTestResult: failure ? 'failed' : 'ok',
      lastTestFailureCause: failure?.cause ?? null,
      lastTestFailedAddresses: failure?.failedAddresses ?? [],
    })
    // The result does not apply to a target that was saved during the test.
    .where(and(eq(channels.id, channelId), eq(channels.target, channel.target)));
  return toChannel((await getChannelWithSite(db, caller, channelId)).channel);
}
