import type {
  LocalNotification,
  NotificationEvent,
  Notifications,
  NotificationTarget,
} from '@frostcall/mobile/src/device/notifications';

export interface FakeNotifications extends Notifications {
  /** The system's permission. It starts granted. */
  isPermitted: boolean;
  /** The user's answer to the system prompt. */
  isPromptAccepted: boolean;
  promptCount: number;
  settingsOpenCount: number;
  launchTarget: NotificationTarget | null;
  /** Every notification that was displayed, in order. */
  displayed: LocalNotification[];
  /** The ids of those that have not been dismissed. */
  visibleIds: Set<string>;
  /** Taps the latest notification, or its button. */
  press(action?: NotificationEvent['action']): Promise<void>;
}

export function createFakeNotifications(): FakeNotifications {
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;
  const fake: FakeNotifications = {
    isPermitted: true,
    isPromptAccepted: true,
    promptCount: 0,
    settingsOpenCount: 0,
    launchTarget: null,
    displayed: [],
    visibleIds: new Set(),
    hasPermission: () => Promise.resolve(fake.isPermitted),
    requestPermission() {
      fake.promptCount += 1;
      fake.isPermitted ||= fake.isPromptAccepted;
      return Promise.resolve(fake.isPermitted);
    },
    openSettings: () => Promise.resolve(void (fake.settingsOpenCount += 1)),
    display(notification) {
      if (!fake.isPermitted) return Promise.resolve(false);
      fake.displayed.push(notification);
      fake.visibleIds.add(notification.id);
      return Promise.resolve(true);
    },
    dismiss: (ids = [...fake.visibleIds]) =>
      Promise.resolve(ids.forEach(id => fake.visibleIds.delete(id))),
    setEventHandler: handler => void (eventHandler = handler),
    getLaunchTarget: () => Promise.resolve(fake.launchTarget),
    async press(action = 'open') {
      const notification = fake.displayed.at(-1);
      if (!notification || !eventHandler) {
        throw new Error('press requires a displayed notification and an event handler');
      }
      await eventHandler({ action, target: notification.target });
    },
  };
  return fake;
}
