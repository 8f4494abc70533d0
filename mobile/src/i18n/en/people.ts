export const peopleStrings = {
  search: 'Search people',
  filters: {
    all: 'All',
    leads: 'Safety leads',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  status: {
    active: 'Active',
    invited: 'Invited',
    expired: 'Invite expired',
    deactivated: 'Deactivated',
  },
  you: '{{name}} (you)',
  noSite: 'No site',
  showMore: 'Show more',
  emptyTitle: 'No people yet',
  emptyMessage: 'Invite someone by email, or import a spreadsheet.',
  noMatchesTitle: 'Nobody matches',
  noMatchesMessage: 'Try another search or filter.',
  needsSiteTitle: 'Add a site first',
  needsSiteMessage: 'People get the alerts of the sites you give them.',
  fields: {
    email: 'Email',
    emailPlaceholder: 'name@company.com',
    role: 'Role',
    roleDescription: {
      employee: 'Reads alerts and checks in',
      lead: 'Also approves alerts and manages people',
    },
    sites: 'Sites',
    noSitesError: 'Choose at least one site.',
    selectedSites: 'Sites · {{count, number}} selected',
    moreSites: '{{count, number}} more. Search to find them.',
  },
  invite: {
    action: 'Invite',
    title: 'Invite someone',
    emailHint: "They'll get a link that works once, for {{count}} days.",
    send: 'Send invite',
    sent: 'Invite sent to {{email}}',
    alreadyMember: {
      employee: '{{name}} already has an account, and is now an employee at these sites',
      lead: '{{name}} already has an account, and is now a safety lead at these sites',
    },
    validUntil: 'The invite link works until {{time}}.',
    expired: 'The invite link expired {{time}}. Resend it to email a new one.',
    resend: 'Resend invite',
  },
  edit: {
    title: 'Person',
    save: 'Save changes',
    saved: 'Changes saved',
    otherSites_one:
      "Also at {{count}} site you don't lead. Only a lead of all their sites can change their role or status.",
    otherSites_other:
      "Also at {{count, number}} sites you don't lead. Only a lead of all their sites can change their role or status.",
    noSiteWarning: 'With no site, this person gets no alerts.',
    ownDemotionWarning: "You'll lose access to drafts, check-ins and Manage as soon as you save.",
    ownSiteWarning:
      "You'll lose access to the sites you remove. Only their leads can add you back.",
  },
  statusActions: {
    deactivate: {
      action: 'Deactivate',
      title: 'Deactivate {{name}}?',
      message: "They're signed out at once and get no more alerts. You can reactivate them later.",
      done: '{{name}} deactivated',
    },
    reactivate: {
      action: 'Reactivate',
      title: 'Reactivate {{name}}?',
      message: "They can sign in and get their sites' alerts again.",
      done: '{{name}} reactivated',
    },
    reinvite: {
      action: 'Reactivate',
      title: 'Invite {{name}} again?',
      message: "They never accepted their invite, so they'll get a new one by email.",
      done: 'Invite sent to {{name}}',
    },
    revoke: {
      action: 'Revoke invite',
      title: 'Revoke this invite?',
      message: 'The link sent to {{name}} stops working. You can invite them again later.',
      done: 'Invite revoked',
    },
  },
  import: {
    action: 'Import',
    title: 'Import people',
    heading: 'Add everyone at once',
    introduction:
      "Choose a CSV or Excel (.xlsx) file. You'll see a preview before anyone is invited.",
    columnsTitle: 'Columns',
    columns: {
      email: { title: 'Email', description: 'One address per row' },
      sites: { title: 'Sites', description: 'Your site names, separated by semicolons' },
      role: {
        title: 'Role (optional)',
        description: 'Safety lead, or empty for Employee',
      },
    },
    limits:
      'Other columns are ignored, and nobody is removed or demoted. Up to {{rowCount, number}} rows and {{megabyteCount}} MB.',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    fileTooLarge:
      'This file is larger than {{megabyteCount}} MB. Remove unused columns, or split it.',
    fileUnreadable: "Couldn't open that file. Download it to this phone and try again.",
    checking: 'Checking your file',
    importing_one: 'Importing {{count, number}} person',
    importing_other: 'Importing {{count, number}} people',
    waitHint: 'This usually takes a few seconds.',
    previewHint: 'Preview. Nothing has changed yet.',
    confirm_one: 'Import {{count, number}} person',
    confirm_other: 'Import {{count, number}} people',
    nothingToImport: 'Nothing to import',
    skippedNotice_one:
      '{{count, number}} row will be skipped. Fix it and import again at any time.',
    skippedNotice_other:
      '{{count, number}} rows will be skipped. Fix them and import again at any time.',
    imported_one: '{{count, number}} person imported',
    imported_other: '{{count, number}} people imported',
    emailProgress: '{{sentCount, number}} of {{inviteCount, number}} invite emails sent',
    emailProgressHint: 'Sending continues if you leave this screen.',
    emailsSent_one: 'The invite email was sent',
    emailsSent_other: 'All {{count, number}} invite emails were sent',
    categoryCount: '{{category}} {{count, number}}',
    categories: {
      all: 'All',
      skipped: 'Skipped',
      invited: 'New',
      updated: 'Updated',
      unchanged: 'No change',
    },
    line: 'Line {{lineNumber}}',
    noEmail: 'No email',
    problems: {
      malformed_quotes:
        "A quotation mark isn't closed properly. Lines below it may be missing from this list.",
      extra_cells: 'This line has more cells than the header. Put quotes around a list of sites.',
      missing_email: 'The email address is missing.',
      invalid_email: "This isn't a valid email address.",
      unknown_role: '“{{value}}” isn’t a role. Use Employee or Safety lead, or leave it empty.',
      conflicting_roles: 'Another line gives this person a different role.',
      missing_site: 'No site is given.',
      unknown_site: '“{{value}}” isn’t one of your sites.',
      deactivated: 'This person was deactivated. You can reactivate them in People.',
      sites_not_held: 'Only a lead of all their sites can make this person a safety lead.',
    },
  },
} as const;

export const peopleErrors = {
  sites_not_held:
    "This person also works at a site you don't lead. Only a lead of all their sites can change their role or status.",
  last_lead: 'Every site needs a safety lead. Make someone else a lead there first.',
  active_elsewhere:
    "This person now uses Frostcall with another company, so they can't be reactivated.",
  invite_not_pending: 'This invite was already accepted or withdrawn.',
  import_unreadable_file:
    "This file can't be read. Save it as CSV or Excel (.xlsx), without a password, and try again.",
  import_no_people: 'This file has no people in it.',
  import_missing_email_column: 'No Email column was found. Add a header row with Email and Sites.',
  import_missing_site_column: 'No Sites column was found. Name that column Sites or Location.',
  import_duplicate_column:
    'This file has more than one Email or Role column. Keep one of each and try again.',
  import_multiple_sheets:
    'More than one sheet lists people. Put them on one sheet, or save each sheet as its own file.',
  import_too_many_rows: 'This file has more than 20,000 rows. Split it and import each part.',
  import_workbook_too_large:
    'This workbook holds too much data. Save just the sheet of people as CSV and try again.',
} as const;
