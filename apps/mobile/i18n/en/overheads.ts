export const overheads = {} as const;
