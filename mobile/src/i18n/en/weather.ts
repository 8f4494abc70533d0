export const weatherStrings = {} as const;
