export function WallpaperBanner(): null {
  return null;
}
