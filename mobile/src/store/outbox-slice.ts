import {
  checkInInputSchema,
  idSchema,
  issueReportInputSchema,
  MAX_SUPERSEDED_REQUEST_IDS,
  type CheckInResponse,
} from '@frostcall/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const MAX_CONFIRMED_TIME_COUNT = 100;

/** The server's answers that no retry can change. */
export const rejectionCodeSchema = z.enum([
  'invalid_request',
  'forbidden',
  'not_found',
  'payload_too_large',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const baseItemSchema = z.object({
  /** The check-in's `requestId` or the report's `id`. */
  id: idSchema,
  userId: idSchema,
  /** True once an attempt has ended without an answer. */
  hasFailed: z.boolean(),
  /** A rejected item is shown until dismissed and never sent again. */
  rejectionCode: rejectionCodeSchema.nullable(),
});
const checkInItemSchema = baseItemSchema.extend({
  kind: z.literal('check_in'),
  alertId: idSchema,
  input: checkInInputSchema,
});
export const outboxItemSchema = z.discriminatedUnion('kind', [
  checkInItemSchema,
  baseItemSchema.extend({ kind: z.literal('issue_report'), input: issueReportInputSchema }),
]);
export type CheckInItem = z.infer<typeof checkInItemSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const confirmedTimeSchema = z.object({
  userId: idSchema,
  alertId: idSchema,
  timeMs: z.number(),
});

export interface OutboxState {
  /** In the order in which the user created them. */
  items: OutboxItem[];
  /** For recent alerts, the later of the last confirmed tap's own time and its stored time. */
  confirmedTimes: z.infer<typeof confirmedTimeSchema>[];
  /** The latest result to announce. Not persisted. */
  lastResult: { response: CheckInResponse; isSent: boolean } | null;
}

const initialState: OutboxState = { items: [], confirmedTimes: [], lastResult: null };

/**
 * The unconfirmed responses that a new response makes unnecessary. No response replaces
 * `need_help`, and `got_it` does not replace `safe`, which may resolve a help request.
 */
const SUPERSEDED_RESPONSES: Record<CheckInResponse, CheckInResponse[]> = {
  got_it: ['got_it'],
  safe: ['got_it', 'safe'],
  need_help: ['got_it', 'safe'],
};

/** The user's queued check-ins for one alert, oldest first. */
export function getQueuedCheckIns(
  items: OutboxItem[],
  { userId, alertId }: { userId: string | undefined; alertId: string },
): CheckInItem[] {
  return items
    .filter(item => item.kind === 'check_in')
    .filter(item => item.userId === userId && item.alertId === alertId && !item.rejectionCode);
}

export function isHelpRequest(item: OutboxItem): boolean {
  return item.kind === 'check_in' && item.input.response === 'need_help';
}

/** The items that may be sent now, help requests first. An alert's check-ins go one at a time. */
export function getSendableItems(items: OutboxItem[], userId: string | undefined): OutboxItem[] {
  return items
    .filter(item => item.userId === userId && !item.rejectionCode)
    .filter(item => item.kind !== 'check_in' || getQueuedCheckIns(items, item)[0] === item)
    .sort((first, second) => Number(isHelpRequest(second)) - Number(isHelpRequest(first)));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload: item }: PayloadAction<OutboxItem>) {
      if (item.kind !== 'check_in') return void state.items.push(item);

      const supersededItems = getQueuedCheckIns(state.items, item).filter(({ input }) =>
        SUPERSEDED_RESPONSES[item.input.response].includes(input.response),
      );
      // A request that timed out can still reach the server, which ignores the ids listed here.
      const supersededRequestIds = supersededItems
        .flatMap(({ id, input }) => [...(input.supersededRequestIds ?? []), id])
        .slice(-MAX_SUPERSEDED_REQUEST_IDS);
      state.items = [
        ...state.items.filter(({ id }) => !supersededItems.some(other => other.id === id)),
        { ...item, input: { ...item.input, supersededRequestIds } },
      ];
    },
    /** The stored outbox was read after the launch, so its entries precede the current ones. */
    storedOutboxRead(state, { payload }: PayloadAction<Omit<OutboxState, 'lastResult'>>) {
      state.items = [...payload.items, ...state.items];
      const storedTimes = payload.confirmedTimes.filter(
        ({ userId, alertId }) =>
          !state.confirmedTimes.some(time => time.userId === userId && time.alertId === alertId),
      );
      state.confirmedTimes = [...storedTimes, ...state.confirmedTimes];
    },
    checkInConfirmed(state, action: PayloadAction<{ item: CheckInItem; updatedAt: string }>) {
      const { id, userId, alertId, input } = action.payload.item;
      const timeMs = Math.max(Date.parse(input.updatedAt), Date.parse(action.payload.updatedAt));
      state.items = state.items.filter(item => item.id !== id);
      state.confirmedTimes = [
        ...state.confirmedTimes.filter(time => time.userId !== userId || time.alertId !== alertId),
        { userId, alertId, timeMs },
      ].slice(-MAX_CONFIRMED_TIME_COUNT);
      state.lastResult = { response: input.response, isSent: true };
    },
    attemptFailed(state, action: PayloadAction<string>) {
      const item = state.items.find(({ id }) => id === action.payload);
      if (!item || item.hasFailed) return;
      item.hasFailed = true;
      if (item.kind === 'check_in') {
        state.lastResult = { response: item.input.response, isSent: false };
      }
    },
    itemRejected(state, action: PayloadAction<{ id: string; code: RejectionCode }>) {
      const item = state.items.find(({ id }) => id === action.payload.id);
      if (item) item.rejectionCode = action.payload.code;
    },
    itemRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
    },
    /** The user's account was deleted. */
    userItemsRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.userId !== action.payload);
      state.confirmedTimes = state.confirmedTimes.filter(time => time.userId !== action.payload);
    },
  },
  selectors: {
    selectUnsentItemCount: (state, userId: string) =>
      state.items.filter(item => item.userId === userId && !item.rejectionCode).length,
  },
});

export const {
  attemptFailed,
  checkInConfirmed,
  itemQueued,
  itemRejected,
  itemRemoved,
  storedOutboxRead,
  userItemsRemoved,
} = outboxSlice.actions;
export const { selectUnsentItemCount } = outboxSlice.selectors;
