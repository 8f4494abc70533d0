export const notificationsStrings = {
  channel: {
    help: 'Help requests',
    urgent: 'Severe weather alerts',
    standard: 'Other weather alerts',
  },
  prompt: {
    title: "Don't miss an alert",
    message: 'Allow notifications to hear when your safety team sends an alert.',
    accept: 'Allow notifications',
    decline: 'Not now',
  },
  setting: {
    title: 'Notifications',
    on: 'On this phone, with email as a backup',
    off: 'No notifications or emails. Alerts still appear in the app.',
    enable: 'Enable notifications',
    notAsked: "This phone hasn't allowed them yet",
    blocked: "Turned off in this phone's settings",
  },
} as const;
