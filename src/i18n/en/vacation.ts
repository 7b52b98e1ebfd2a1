export const vacation = {} as const;
