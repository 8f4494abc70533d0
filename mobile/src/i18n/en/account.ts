export const accountStrings = {
  membership: '{{role}} · {{organizationName}}',
  settings: 'Settings',
  support: 'Support',
  reportProblem: 'Report a problem',
  version: 'Frostcall {{version}}',
  unsentItems_one: "{{count}} check-in or report hasn't been sent.",
  unsentItems_other: "{{count}} check-ins or reports haven't been sent.",
  profile: {
    title: 'Edit profile',
    addPhone: 'Add a phone number for your safety team',
    name: 'Name',
    phone: 'Phone number (optional)',
    phoneHint: 'Like (716) 555-0142. Your safety leads can call it if you ask for help.',
    managed: 'Set by your company',
    saved: 'Profile saved',
  },
  biometrics: {
    unavailable:
      "Set up face or fingerprint unlock in your phone's settings, and allow it for Frostcall.",
    prompt: "Confirm it's you",
    failed: "Couldn't confirm it's you, so the lock stays off.",
  },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "This phone won't show alerts until you sign in again.",
    unsent: 'Nothing is sent while you are signed out, including a request for help.',
    confirm: 'Yes, sign out',
  },
  about: {
    title: 'About and limits',
    emergency: {
      title: 'Not an emergency service',
      text: 'Frostcall does not contact police, fire or medical services. In an emergency, call 911.',
    },
    delivery: {
      title: 'Alerts may be delayed or fail',
      text: "Delivery depends on your safety team's approval, your connection and your phone's settings. Don't rely on Frostcall alone.",
    },
    relayed: {
      title: 'Relayed as is, not a forecast',
      text: 'Weather information comes from the National Weather Service and, where your company enables it, the federal public alert system. An alert says when your safety team edited it.',
    },
    affiliation: {
      title: 'No government affiliation',
      text: 'Frostcall is not affiliated with or endorsed by the National Weather Service, NOAA or FEMA.',
    },
    location: {
      title: 'Your location stays on your phone',
      text: 'It is read only when you tap "Center on me" on the map, and is never stored or sent.',
    },
  },
  delete: {
    title: 'Delete Account',
    heading: "This can't be undone",
    message:
      "You'll stop getting alerts from {{organizationName}} and need a new invite to come back.",
    removed: 'What is deleted',
    profile: 'Your name, email and phone number',
    checkIns: 'Your check-ins and help requests',
    reports: 'Problems you reported',
    kept: "Your company's alerts stay.",
    lastLead_one: "You're the only safety lead of {{siteNames}}.",
    lastLead_other: "You're the only safety lead of {{count}} sites: {{siteNames}}.",
    moreSites: 'and {{count, number}} more',
    lastLeadEffect: 'No one could approve alerts there. Add another lead in Manage first.',
    leadCheckFailed: "Couldn't check whether you're a site's only safety lead.",
    unsent: 'Deleting your account discards anything unsent.',
    confirmLabel: 'Type {{word}} to confirm',
    confirm: 'Delete my account',
  },
} as const;
