export const dashboardStrings = {} as const;

export const dashboardErrors = {} as const;
