export const inputPrices = {} as const;
