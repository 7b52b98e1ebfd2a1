import { createContext, useContext } from 'react';

import type { Localizer } from '@/domain/text/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Returns the time and date formatters for the device's language and clock setting. */
export function useLocalizer(): Localizer {
  const localizer = useContext(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer must be called below a LocalizerContext provider');
  return localizer;
}
