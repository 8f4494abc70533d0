export const managementStrings = {
  sites: {
    title: 'Sites & Rules',
    description: 'Where your people work, and which weather starts a draft.',
    count_one: '{{count, number}} site',
    count_other: '{{count, number}} sites',
  },
  people: {
    title: 'People',
    description: 'Invite or import people, and set their roles and sites.',
    invitedCount: '{{count, number}} invited',
  },
  channels: {
    title: 'Channels',
    description: 'Also deliver approved alerts to Slack, Teams or email.',
    count_one: '{{count, number}} channel',
    count_other: '{{count, number}} channels',
    untestedCount_one: '{{count, number}} needs a test',
    untestedCount_other: '{{count, number}} need a test',
  },
  setup: {
    title: 'Get ready for storm season',
    progress: '{{doneCount}} of {{stepCount}} steps done',
    done: 'Done',
    needsSite: 'Add a site first',
    site: { title: 'Add a site', description: 'Frostcall watches the weather there' },
    people: { title: 'Invite people', description: 'One at a time, or from a spreadsheet' },
    channel: { title: 'Test a channel', description: 'Slack, Teams or email, if you use them' },
  },
} as const;
