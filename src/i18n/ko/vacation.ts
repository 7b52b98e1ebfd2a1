export const vacation = {};
