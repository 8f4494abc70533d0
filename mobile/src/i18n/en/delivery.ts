export const deliveryStrings = {} as const;
