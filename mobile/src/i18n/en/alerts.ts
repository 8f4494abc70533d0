export const alertsStrings = {
  emptyTitle: 'No alerts yet',
  emptyMessage: 'When your safety team sends a winter weather alert, it shows up here.',
} as const;
