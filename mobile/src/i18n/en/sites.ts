export const sitesStrings = {} as const;

export const sitesErrors = {
  outside_coverage: "The National Weather Service doesn't cover this location.",
} as const;
