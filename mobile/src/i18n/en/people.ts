export const peopleStrings = {} as const;

export const peopleErrors = {
  sites_not_held:
    "This person also works at a site you don't lead. Only a lead of all their sites can change their role or status.",
  last_lead: 'Every site needs a safety lead. Make someone else a lead there first.',
  active_elsewhere:
    "This person now uses Frostcall with another company, so they can't be reactivated.",
  invite_not_pending: 'This invite was already accepted or withdrawn.',
} as const;
