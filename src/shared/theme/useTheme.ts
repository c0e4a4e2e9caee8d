import { createContext } from 'react';
import { useRequiredContext } from '@/src/shared/hooks/useRequiredContext';
import type { Palette } from './palette';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  fontScale: number;
  /** True when text is so large that side-by-side content must stack. */
  isLargeText: boolean;
  /** True when the window has room for less text than 360 points do at the normal text size. */
  isNarrow: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
