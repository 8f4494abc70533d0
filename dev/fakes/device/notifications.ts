import type { Notifications } from '@frostcall/mobile/src/device/notifications';

export function createFakeNotifications(): Notifications {
  return {};
}
