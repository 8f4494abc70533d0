export const notificationsStrings = {} as const;
