import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useColors(): Colors {
  return useContext(ThemeContext).colors;
}
