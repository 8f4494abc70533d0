import type { CheckIn, CheckInResponse, HelpRequestStatus } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import { users } from '../account/schema';
import { checkIns, helpRequests } from '../check-ins/schema';

/** The selection for `toCheckIn`. The query left-joins `helpRequests` on `checkIns.helpRequestId`. */
export const checkInColumns = {
  checkIn: {
    alertId: checkIns.alertId,
    userId: checkIns.userId,
    response: checkIns.response,
    note: checkIns.note,
    updatedAt: checkIns.updatedAt,
  },
  helpRequest: { status: helpRequests.status, hasRecipients: helpRequests.hasRecipients },
  leadName: sql<
    string | null
  >`(select ${users.displayName} from ${users} where ${users.id} = ${helpRequests.handledBy})`,
};

export interface JoinedCheckInRow {
  checkIn: {
    alertId: string;
    userId: string;
    response: CheckInResponse;
    note: string | null;
    updatedAt: Date;
  };
  helpRequest: { status: HelpRequestStatus; hasRecipients: boolean } | null;
  leadName: string | null;
}

export function toCheckIn({ checkIn, helpRequest, leadName }: JoinedCheckInRow): CheckIn {
  const { alertId, userId, response, note, updatedAt } = checkIn;
  return {
    id: `${alertId}_${userId}`,
    alertId,
    userId,
    response,
    note,
    updatedAt: updatedAt.toISOString(),
    helpRequest: helpRequest && {
      status: helpRequest.status,
      hasRecipients: helpRequest.hasRecipients,
      leadName,
    },
  };
}
