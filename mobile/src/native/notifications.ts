import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications, NotificationTarget } from '../device/notifications';
import { lightTheme } from '../theme/themes';

const GOT_IT_ACTION_ID = 'got_it';
const CHECK_IN_CATEGORY_ID = 'check_in';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Notifee renders Android notification text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function getTarget(notification: Notification | undefined): NotificationTarget | null {
  const { screen, alertId } = notification?.data ?? {};
  const isKnownScreen = screen === 'AlertDetail' || screen === 'Alerts';
  return isKnownScreen && typeof alertId === 'string' ? { screen, alertId } : null;
}

async function display(notification: LocalNotification): Promise<boolean> {
  const { id, urgency, target, hasGotItButton } = notification;
  const isUrgent = urgency !== 'standard';
  const importance = isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
  const gotItLabel = t('common.response.got_it');
  const body = escapeText(notification.body);

  // Each of these two calls is idempotent, and does nothing on the other platform.
  await notifee.createChannel({
    id: urgency,
    name: t(`notifications.channel.${urgency}`),
    importance,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: CHECK_IN_CATEGORY_ID, actions: [{ id: GOT_IT_ACTION_ID, title: gotItLabel }] },
  ]);
  if (!(await hasPermission()) || (await notifee.isChannelBlocked(urgency))) return false;

  await notifee.displayNotification({
    id,
    title: escapeText(notification.title),
    body,
    data: { ...target },
    android: {
      channelId: urgency,
      importance,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primaryFill,
      showTimestamp: true,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
      actions: hasGotItButton ? [{ title: gotItLabel, pressAction: { id: GOT_IT_ACTION_ID } }] : [],
      // Notifee's validation rejects a style with empty text and an optional key set to undefined.
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
    },
    ios: {
      sound: 'default',
      interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      ...(hasGotItButton && { categoryId: CHECK_IN_CATEGORY_ID }),
    },
  });
  return true;
}

export const notifications: Notifications = {
  hasPermission,
  display,
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  dismiss: ids => notifee.cancelDisplayedNotifications(ids),
  getLaunchTarget: async () => getTarget((await notifee.getInitialNotification())?.notification),
  setEventHandler(handler) {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      const target = getTarget(detail.notification);
      if (!target) return;
      if (type === EventType.PRESS) await handler({ action: 'open', target });
      if (type === EventType.ACTION_PRESS && detail.pressAction?.id === GOT_IT_ACTION_ID) {
        await handler({ action: 'got_it', target });
      }
    }
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(event => void handleEvent(event));
  },
};
