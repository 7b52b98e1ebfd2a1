export const wallpaper = {} as const;
