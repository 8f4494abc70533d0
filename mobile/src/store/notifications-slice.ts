import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../device/notifications';
import { sessionEnded } from './session-slice';

const MAX_STORED_ID_COUNT = 200;

interface SessionNotificationState {
  /** Alerts sent before this time, which is the sign-in, never become notifications. */
  startTime: number | null;
  /** The push ids that this device has handled. */
  notifiedIds: string[];
  /** The alerts that were shown, as a notification or on a screen. */
  shownAlertIds: string[];
  /** The shown alerts whose receipts the server has yet to accept. */
  unconfirmedAlertIds: string[];
  /** The target of a tapped notification, until navigation is ready for it. */
  pendingTarget: NotificationTarget | null;
}

interface NotificationState extends SessionNotificationState {
  /** Null until the system has been asked. */
  hasPermission: boolean | null;
  /** Android reports "never asked" as denied, so the app keeps track itself. */
  hasRequestedPermission: boolean;
  isPromptDismissed: boolean;
}

const initialSessionState: SessionNotificationState = {
  startTime: null,
  notifiedIds: [],
  shownAlertIds: [],
  unconfirmedAlertIds: [],
  pendingTarget: null,
};

const initialState: NotificationState = {
  ...initialSessionState,
  hasPermission: null,
  hasRequestedPermission: false,
  isPromptDismissed: false,
};

function appendIds(ids: string[], newIds: string[]): string[] {
  return [...ids, ...newIds].slice(-MAX_STORED_ID_COUNT);
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsStarted(state, action: PayloadAction<number>) {
      state.startTime ??= action.payload;
    },
    pushHandled(state, action: PayloadAction<string>) {
      state.notifiedIds = appendIds(state.notifiedIds, [action.payload]);
    },
    alertsShown(state, action: PayloadAction<string[]>) {
      const newIds = action.payload.filter(id => !state.shownAlertIds.includes(id));
      if (newIds.length === 0) return;
      state.shownAlertIds = appendIds(state.shownAlertIds, newIds);
      state.unconfirmedAlertIds = appendIds(state.unconfirmedAlertIds, newIds);
    },
    receiptsConfirmed(state, action: PayloadAction<string[]>) {
      state.unconfirmedAlertIds = state.unconfirmedAlertIds.filter(
        id => !action.payload.includes(id),
      );
    },
    pendingTargetChanged(state, action: PayloadAction<NotificationTarget | null>) {
      state.pendingTarget = action.payload;
    },
    permissionRead(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
    permissionAnswered(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
      state.hasRequestedPermission = true;
    },
    promptDismissed(state) {
      state.isPromptDismissed = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, state => ({
      ...state,
      ...initialSessionState,
      isPromptDismissed: false,
    }));
  },
  selectors: {
    selectUnconfirmedAlertIds: state => state.unconfirmedAlertIds,
    selectPendingTarget: state => state.pendingTarget,
    selectIsPermissionMissing: state => state.hasPermission === false,
    selectHasRequestedPermission: state => state.hasRequestedPermission,
    selectShouldPromptForPermission: state =>
      state.hasPermission === false && !state.hasRequestedPermission && !state.isPromptDismissed,
  },
});

export const {
  notificationsStarted,
  pushHandled,
  alertsShown,
  receiptsConfirmed,
  pendingTargetChanged,
  permissionRead,
  permissionAnswered,
  promptDismissed,
} = notificationsSlice.actions;
export const {
  selectUnconfirmedAlertIds,
  selectPendingTarget,
  selectIsPermissionMissing,
  selectHasRequestedPermission,
  selectShouldPromptForPermission,
} = notificationsSlice.selectors;
