import { createContext, useContext } from 'react';

const MAX_COMPACT_FONT_SCALE = 1.3;

/** A context, because `useWindowDimensions` would add a listener for each text. */
export const FontScaleContext = createContext(1);

/** Returns the user's text size setting, where 1 is the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Returns the capped font scale of text in a box that cannot grow, such as a grid axis or a bar. */
export function useCompactFontScale(): number {
  return Math.min(useFontScale(), MAX_COMPACT_FONT_SCALE);
}

/** Returns true when text is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}
