export const sitesStrings = {} as const;

export const sitesErrors = {
  outside_coverage:
    "The National Weather Service doesn't cover this location. In the mainland US, longitude starts with a minus sign.",
  duplicate_site_name: 'Your company already has a site with this name.',
  unresolved_help_request:
    'Someone at this site is still waiting for help. Resolve their request first.',
} as const;
