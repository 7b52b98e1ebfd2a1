import { createContext, useContext } from 'react';

import { type Colors, LIGHT_COLORS } from './tokens';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
