export const managementStrings = {} as const;
