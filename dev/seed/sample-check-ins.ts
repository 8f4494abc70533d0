import { randomUUID } from 'node:crypto';
import type { CheckInResponse } from '@frostcall/contract';
import type { Context } from '@frostcall/server/context';
import { recordCheckIn } from '@frostcall/server/modules/check-ins/record-check-in';
import type { Member } from './factories';

interface SampleAlert {
  id: string;
  orgId: string;
}

export async function submitSampleCheckIn(
  context: Context,
  alert: SampleAlert,
  member: Member,
  values: { response: CheckInResponse; note?: string },
): Promise<void> {
  const input = {
    requestId: randomUUID(),
    updatedAt: context.clock.now().toISOString(),
    ...values,
  };
  await recordCheckIn(context, { ...member, orgId: alert.orgId }, alert.id, input);
}

/** Checks in six of every seven members, most of them as safe. */
export async function submitSampleCheckIns(
  context: Context,
  alert: SampleAlert,
  members: Member[],
): Promise<void> {
  const respondingMembers = members.filter((_member, index) => index % 7 !== 6);
  await Promise.all(
    respondingMembers.map((member, index) =>
      submitSampleCheckIn(context, alert, member, {
        response: index % 4 === 3 ? 'got_it' : 'safe',
      }),
    ),
  );
}
