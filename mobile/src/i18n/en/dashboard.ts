export const dashboardStrings = {} as const;

export const dashboardErrors = {
  reminder_too_soon: 'A reminder went out in the last 10 minutes. Try again later.',
} as const;
