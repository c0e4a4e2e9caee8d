import { StyleSheet, type TextStyle } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName, type Palette } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';

function createColorStyles(palette: Palette): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])),
  );
}

const LIGHT_STYLES = createColorStyles(LIGHT_PALETTE);
const DARK_STYLES = createColorStyles(DARK_PALETTE);

/** Returns a style that is created once, since text is most of every screen. */
export function useTextColorStyle(color: ColorName): TextStyle | undefined {
  return (useTheme().isDark ? DARK_STYLES : LIGHT_STYLES)[color];
}
