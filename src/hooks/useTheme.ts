import { createContext, useContext } from 'react';

import { COLORS, MODULE_COLORS, type ColorScheme } from '@/constants/theme';
import { TAILWIND_INSTANCES } from '@/lib/tailwind';

function defineTheme(scheme: ColorScheme) {
  return {
    scheme,
    tw: TAILWIND_INSTANCES[scheme],
    colors: COLORS[scheme],
    moduleColors: MODULE_COLORS[scheme],
  };
}

export type Theme = ReturnType<typeof defineTheme>;

export const THEMES: Record<ColorScheme, Theme> = {
  light: defineTheme('light'),
  dark: defineTheme('dark'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
