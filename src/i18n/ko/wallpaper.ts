export const wallpaper = {};
