export const weatherStrings = {
  source: { nws: 'Weather service', ipaws: 'Public alerts' },
  secondsAgo: '{{count}} sec ago',
  status: {
    checked: '{{source}} checked {{age}}',
    stale: '{{source}} answered {{age}}',
    neverAnswered: '{{source}}: no answer yet',
    loading: 'Checking the weather service…',
    unavailable: "Can't check the weather service",
  },
  outage: {
    title: {
      nws: "The weather service isn't answering.",
      ipaws: "The public alert system isn't answering.",
    },
    missingSince: 'Alerts issued since {{time}} may be missing here.',
    missing: 'New alerts may be missing here.',
    advice: {
      nws: 'Check weather.gov until it is back.',
      ipaws: 'Check with local officials until it is back.',
    },
  },
  uncovered: {
    title_one: "{{siteName}} is outside the weather service's area.",
    title_other:
      "{{count, number}} sites are outside the weather service's area, including {{siteName}}.",
    message_one: 'Check its latitude and longitude under Manage, or it will miss weather alerts.',
    message_other:
      'Check their latitude and longitude under Manage, or they will miss weather alerts.',
  },
} as const;
