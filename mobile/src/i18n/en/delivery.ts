export const deliveryStrings = {
  title: 'Channel delivery',
  loadFailed: "Couldn't load the channel results.",
  deletedChannel: 'Deleted channel',
  unnamedAddress: 'an address',
  status: {
    sending: 'Sending',
    retrying: 'Trying again',
    delivered: 'Delivered',
    failed: 'Not delivered',
    partial: 'Partly delivered',
  },
  retryLabel: 'Retry {{name}}',
  editChannel: 'Edit channel',
  failedNotice: {
    title: {
      slack: "An alert didn't reach Slack.",
      teams: "An alert didn't reach Teams.",
      email: "An alert email didn't arrive.",
    },
    titleMany: "{{count}} deliveries didn't arrive.",
    message: '{{alertTitle}} · {{siteName}}',
    messageMany: 'Latest: {{alertTitle}} · {{siteName}}',
    action: 'Review',
  },
  cause: {
    webhook_not_found:
      '{{name}} says this link no longer works. Create a new link and paste it in.',
    webhook_forbidden:
      "{{name}} doesn't allow posts with this link. Ask your {{name}} admin, or create a new link.",
    webhook_redirected:
      'This link leads to another page. Copy it again from {{name}} and paste it in.',
    webhook_blocked: 'This link points to a private network. Use the link from {{name}}.',
    channel_archived: 'That {{name}} channel is archived. Create a link for another channel.',
    channel_deleted: 'The channel was deleted before the alert reached it.',
    message_rejected: "{{name}} didn't accept the message. Check that this is a {{name}} link.",
    rate_limited: '{{name}} is getting too many messages right now.',
    service_error: '{{name}} is having problems right now.',
    timeout: "{{name}} didn't answer in time.",
    unreachable: "{{name}} couldn't be reached. Check the link for a typo.",
    recipient_rejected: 'The mail server refused {{addresses}}. Check the spelling.',
    mail_server_error:
      "Frostcall's mail server didn't send it. If this keeps happening, report a problem from Account.",
  },
} as const;
