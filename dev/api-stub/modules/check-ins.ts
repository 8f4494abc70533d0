import type { checkInRoutes } from '@frostcall/contract';
import { getRecord, type SharedRecords, type StubModule } from '../stub-module';

export function createCheckInStub(records: SharedRecords): StubModule<typeof checkInRoutes> {
  return {
    records: {},
    handlers: {
      putCheckIn({ params, body }) {
        const alert = getRecord(records.alerts, params.id);
        const userId = records.account.user.id;
        const newHelpRequest = { status: 'open', leadName: null, hasRecipients: true } as const;
        alert.checkIn = {
          id: `${alert.id}_${userId}`,
          alertId: alert.id,
          userId,
          response: body.response,
          note: body.note ?? null,
          updatedAt: body.updatedAt,
          helpRequest:
            body.response === 'need_help' ? newHelpRequest : (alert.checkIn?.helpRequest ?? null),
        };
        return alert.checkIn;
      },
    },
  };
}
