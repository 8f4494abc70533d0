import type { Notifications } from '../device/notifications';

export const notifications: Notifications = {};
