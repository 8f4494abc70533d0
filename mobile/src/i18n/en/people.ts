export const peopleStrings = {} as const;

export const peopleErrors = {} as const;
