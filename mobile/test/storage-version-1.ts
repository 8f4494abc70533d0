// What version 1 of the app writes to storage. Never edit it: installed apps hold this shape.

const USER_ID = '00000000-0000-4000-8000-000000000002';
const ORG_ID = '00000000-0000-4000-8000-000000000001';
const SITE_ID = '00000000-0000-4000-8000-000000000003';
const ALERT_ID = '00000000-0000-4000-8000-000000000004';
const REQUEST_ID = '00000000-0000-4000-8000-000000000005';
const TIME = '2026-11-15T11:38:00.000Z';

/** redux-persist stores each field as a JSON string inside a JSON object. */
function serializeFields(fields: Record<string, unknown>) {
  const entries = Object.entries({ ...fields, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([name, value]) => [name, JSON.stringify(value)])),
  );
}

export const VERSION_1_SNAPSHOT = {
  'persist:frostcall': serializeFields({
    session: {
      account: {
        user: {
          id: USER_ID,
          email: 'maya.ortiz@lakeside.example',
          displayName: 'Maya Ortiz',
          phone: null,
          biometricEnabled: false,
          notificationsEnabled: true,
          createdAt: TIME,
        },
        membership: {
          id: '00000000-0000-4000-8000-000000000006',
          orgId: ORG_ID,
          userId: USER_ID,
          role: 'employee',
          siteIds: [SITE_ID],
          status: 'active',
          invitedAt: TIME,
        },
        organization: {
          id: ORG_ID,
          name: 'Lakeside Logistics',
          subscriptionActive: true,
          publicAlertsEnabled: false,
          createdAt: TIME,
        },
      },
      endReason: null,
      biometricUserIds: [],
      unlockFailureCount: 0,
    },
    settings: { appearance: 'system', mapStyle: null },
  }),
  'persist:outbox': serializeFields({
    items: [
      {
        kind: 'check_in',
        id: REQUEST_ID,
        userId: USER_ID,
        alertId: ALERT_ID,
        input: {
          requestId: REQUEST_ID,
          response: 'need_help',
          note: 'Stuck on Route 5',
          updatedAt: TIME,
          supersededRequestIds: [],
        },
        hasFailed: true,
        rejectionCode: null,
      },
    ],
    confirmedTimes: [{ userId: USER_ID, alertId: ALERT_ID, timeMs: 1794742680000 }],
  }),
  'persist:offline-cache': serializeFields({
    feed: {
      data: [
        {
          id: ALERT_ID,
          orgId: ORG_ID,
          siteId: SITE_ID,
          siteName: 'Buffalo Hub',
          siteTimeZone: 'America/New_York',
          sourceEventId: null,
          sourceEvent: null,
          kind: 'manual',
          title: 'Plant closes at noon',
          body: 'Leave by the south gate.',
          severity: 'Severe',
          status: 'sent',
          channels: ['push'],
          isEdited: false,
          attribution: 'Written by your safety team.',
          createdAt: TIME,
          editedBy: null,
          approvedBy: null,
          sentAt: TIME,
          previousAlertId: null,
          replacedByAlertId: null,
          checkIn: null,
        },
      ],
      fetchedAt: 1794742740000,
    },
    officialTexts: {},
    sites: null,
    map: null,
  }),
};
