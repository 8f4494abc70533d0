import { joinAddresses, splitAddresses } from '@frostcall/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { channels } from '../channels/schema';
import { deliveries } from './schema';

/** Removes a deleted account's address from channels and delivery records. An emptied channel is deleted. */
export async function removeEmailAddress(transaction: Executor, email: string): Promise<void> {
  const listingChannels = await transaction
    .select()
    .from(channels)
    .where(
      and(
        eq(channels.type, 'email'),
        sql`${email} = any(string_to_array(${channels.target}, ', '))`,
      ),
    )
    .for('update');

  for (const channel of listingChannels) {
    const addresses = splitAddresses(channel.target).filter(address => address !== email);
    const isThisChannel = eq(channels.id, channel.id);
    if (addresses.length === 0) {
      await transaction.delete(channels).where(isThisChannel);
      continue;
    }
    await transaction
      .update(channels)
      .set({
        target: joinAddresses(addresses),
        lastTestFailedAddresses: channel.lastTestFailedAddresses.filter(
          address => address !== email,
        ),
      })
      .where(isThisChannel);
  }

  await transaction
    .update(deliveries)
    .set({
      deliveredAddresses: sql`array_remove(${deliveries.deliveredAddresses}, ${email})`,
      failedAddresses: sql`array_remove(${deliveries.failedAddresses}, ${email})`,
    })
    .where(sql`${email} = any(${deliveries.deliveredAddresses} || ${deliveries.failedAddresses})`);
}
