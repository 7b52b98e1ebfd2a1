export const shareImage = {};
