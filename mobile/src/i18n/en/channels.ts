export const channelsStrings = {
  title: 'Channels',
  intro: 'Approved alerts also go to these channels. Test them before storm season.',
  add: 'Add channel',
  type: { slack: 'Slack', teams: 'Microsoft Teams', email: 'Email' },
  moreAddresses: '{{address}} and {{count}} more',
  emptyTitle: 'No channels yet',
  emptyMessage: 'Add Slack, Microsoft Teams or an email list, and approved alerts go there too.',
  sites: {
    intro: 'Each site has its own Slack, Teams and email channels. Choose a site.',
    search: 'Search sites',
    noMatchTitle: 'No site found',
    noMatchMessage: 'Check the spelling, or search for part of the name.',
    emptyTitle: 'No sites yet',
    emptyMessage: 'Channels belong to a site, so add a site first.',
    addSite: 'Add site',
  },
  test: {
    send: 'Send test',
    sendTo: 'Send test to {{name}}',
    never: 'Not tested yet',
    ok: 'Test OK · {{time}}',
    failed: 'Test failed · {{time}}',
    outdated: 'Not tested for {{count}} days',
    outdatedHint: 'Channels can stop working over the summer. Send a test to be sure.',
    teamsHint: 'Teams accepted the test. Check that it appeared in your channel.',
  },
  menu: {
    open: 'Options for {{name}}',
    edit: 'Edit channel',
    delete: 'Delete channel',
  },
  delete: {
    title: 'Delete this channel?',
    message: 'Alerts will no longer go to {{name}} ({{target}}).',
    confirm: 'Delete',
    done: 'Channel deleted',
  },
  form: {
    save: 'Save channel',
    typeDetail: {
      slack: 'Post in a Slack channel',
      teams: 'Post in a Teams channel',
      email: 'Send to up to {{maxCount}} addresses',
    },
    label: { slack: 'Webhook link', teams: 'Workflow link', email: 'Email addresses' },
    replacementLabel: 'New link',
    placeholder: {
      slack: 'https://hooks.slack.com/services/…',
      teams: 'https://…',
      email: 'dispatch@company.com, nights@company.com',
    },
    hint: {
      slack:
        'In Slack, create an app, turn on Incoming Webhooks, add one for your channel and copy its link.',
      teams:
        'In Teams, open Workflows for your channel, choose "Send webhook alerts to a channel" and copy its link.',
      email: 'Separate addresses with commas, semicolons or new lines.',
    },
    secretNotice: 'Anyone with the link can post to your channel, so it stays hidden once saved.',
    keepNotice: 'The saved link stays hidden. Paste a new one only if you want to replace it.',
    saved: 'Channel saved. Send a test to check it.',
    missingTitle: 'This channel was deleted',
    missingMessage: 'Another safety lead may have removed it.',
    problem: {
      invalid_url: 'Paste the whole link. It starts with https:// and has no spaces.',
      no_address: 'Enter at least one email address.',
      invalid_address: '"{{address}}" isn\'t an email address.',
      too_many_addresses: 'Use {{maxCount}} addresses or fewer, or a group address.',
    },
  },
} as const;

export const channelsErrors = {
  webhook_not_public: 'This link points to a private network. Use the link from Slack or Teams.',
} as const;
