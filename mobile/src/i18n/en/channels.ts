export const channelsStrings = {} as const;

export const channelsErrors = {} as const;
