import { Dimensions } from 'react-native';

/**
 * Simulates the system text size, which react-native-web always reports as 1. It scales the sizes that were declared
 * with `StyleSheet.create`. Inline sizes belong to text that opts out of scaling and applies `fontScale` itself.
 */
export function applyFontScale(fontScale: number): void {
  const setReportedScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  setReportedScale();
  Dimensions.addEventListener('change', setReportedScale);

  const styleSheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  for (const rule of styleSheet?.cssRules ?? []) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property);
      if (value.endsWith('px')) rule.style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}
