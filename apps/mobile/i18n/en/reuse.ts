export const reuse = {} as const;
