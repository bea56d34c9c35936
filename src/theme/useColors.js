import { createContext, useContext } from 'react';

import { darkColors, lightColors } from './tokens';

export const IsDarkContext = createContext(false);

export function useIsDark() {
  return useContext(IsDarkContext);
}

export function useColors() {
  return useIsDark() ? darkColors : lightColors;
}
