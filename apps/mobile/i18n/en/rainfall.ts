export const rainfall = {} as const;
