export const quickFill = {} as const;
