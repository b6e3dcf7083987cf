import { createContext, useContext } from 'react';

import { LIGHT, type Palette } from '@/constants/palette';

export const ThemeContext = createContext<Palette>(LIGHT);

export function useTheme(): Palette {
  return useContext(ThemeContext);
}
