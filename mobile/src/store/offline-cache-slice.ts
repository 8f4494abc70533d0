import {
  mapContentSchema,
  officialTextSchema,
  sentAlertSchema,
  siteSchema,
  type SentAlert,
} from '@frostcall/contract';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';
import { alertsApi } from '../api/alerts';
import { api, flattenPages } from '../api/api';
import { mapApi } from '../api/map';
import { sitesApi } from '../api/sites';
import { alertChanged, applyChangeToPages } from './alert-changes';
import { sessionEnded, sessionStarted } from './session-slice';

// Together these limits keep the stored value under the 2 MB that Android can read from one row.
export const MAX_CACHED_ALERT_COUNT = 40;
const MAX_SITES_JSON_LENGTH = 250_000;
const MAX_MAP_JSON_LENGTH = 500_000;

export interface Snapshot<Data> {
  data: Data;
  /** When the server returned `data`, in milliseconds since the epoch. */
  fetchedAt: number;
}

function createSnapshotSchema<Data>(data: z.ZodType<Data>): z.ZodType<Snapshot<Data> | null> {
  return z.object({ data, fetchedAt: z.number() }).nullable().catch(null);
}

/** An invalid part is dropped, and the other parts are kept. */
export const offlineCacheSchema = z.object({
  feed: createSnapshotSchema(z.array(sentAlertSchema)),
  /** By alert id, for alerts in `feed`. A sent alert's official text never changes. */
  officialTexts: z.record(z.string(), officialTextSchema).catch({}),
  sites: createSnapshotSchema(z.array(siteSchema)),
  map: createSnapshotSchema(mapContentSchema),
});
type OfflineCacheState = z.infer<typeof offlineCacheSchema>;

const initialState: OfflineCacheState = { feed: null, officialTexts: {}, sites: null, map: null };

function storeFeed(state: OfflineCacheState, alerts: SentAlert[], fetchedAt: number): void {
  const data = alerts.slice(0, MAX_CACHED_ALERT_COUNT);
  state.feed = { data, fetchedAt };
  for (const alertId of Object.keys(state.officialTexts)) {
    if (!data.some(alert => alert.id === alertId)) delete state.officialTexts[alertId];
  }
}

function createBoundedSnapshot<Data>(
  { payload, meta }: { payload: Data; meta: { fulfilledTimeStamp: number } },
  maxJsonLength: number,
): Snapshot<Data> | null {
  if (JSON.stringify(payload).length > maxJsonLength) return null;
  return { data: payload, fetchedAt: meta.fulfilledTimeStamp };
}

/** The persisted copy of the latest responses, shown until a query of this launch has data. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(alertChanged, (state, action) => {
        if (!state.feed) return;
        const page = { items: state.feed.data, nextCursor: null };
        const pages = applyChangeToPages([page], action.payload);
        storeFeed(state, flattenPages({ pages }), state.feed.fetchedAt);
      })
      .addMatcher(alertsApi.endpoints.listAlerts.matchFulfilled, (state, { payload, meta }) => {
        if (!meta.arg.originalArgs.siteId) {
          storeFeed(state, flattenPages(payload), meta.fulfilledTimeStamp);
        }
      })
      .addMatcher(alertsApi.endpoints.getAlert.matchFulfilled, (state, { payload }) => {
        if (payload.officialText && state.feed?.data.some(alert => alert.id === payload.id)) {
          state.officialTexts[payload.id] ??= payload.officialText;
        }
      })
      .addMatcher(sitesApi.endpoints.listSites.matchFulfilled, (state, action) => {
        state.sites = createBoundedSnapshot(action, MAX_SITES_JSON_LENGTH);
      })
      .addMatcher(mapApi.endpoints.getMap.matchFulfilled, (state, action) => {
        state.map = createBoundedSnapshot(action, MAX_MAP_JSON_LENGTH);
      })
      .addMatcher(
        isAnyOf(sessionStarted, sessionEnded, api.util.resetApiState),
        () => initialState,
      );
  },
});
