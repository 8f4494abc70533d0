/** Each is an Android notification channel, which the user can tune in the system settings. */
export type NotificationUrgency = 'help' | 'urgent' | 'standard';

/** Returned with every event of the notification. */
export interface NotificationTarget {
  screen: 'AlertDetail' | 'Alerts';
  alertId: string;
}

export interface LocalNotification {
  /** A notification replaces a displayed one with the same id. */
  id: string;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  urgency: NotificationUrgency;
  target: NotificationTarget;
  hasGotItButton: boolean;
}

export interface NotificationEvent {
  action: 'open' | 'got_it';
  target: NotificationTarget;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. Resolves with the resulting permission. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Resolves with false when the system settings keep the notification from being shown. */
  display(notification: LocalNotification): Promise<boolean>;
  /** Removes the displayed notifications with `ids`, or all of them. */
  dismiss(ids?: string[]): Promise<void>;
  /** Call once, at launch. In the background the system keeps the app alive until `handler` resolves. */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
  /** The target of the notification whose tap launched the app. */
  getLaunchTarget(): Promise<NotificationTarget | null>;
}
