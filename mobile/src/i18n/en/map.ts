export const mapStrings = {} as const;
