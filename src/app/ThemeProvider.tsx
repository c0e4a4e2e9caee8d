import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { useServices } from '@/src/shared/services/useServices';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { ThemeContext } from '@/src/shared/theme/useTheme';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WIDTH = 360;

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const { textSize } = useServices();
  const fontScale = useSyncExternalStore(textSize.subscribe, textSize.getFontScale);
  const isDark = useColorScheme() === 'dark';
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  const isNarrow = useWindowDimensions().width / fontScale < NARROW_WIDTH;
  const colors = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  return (
    <ThemeContext value={{ colors, isDark, fontScale, isLargeText, isNarrow }}>
      <StatusBar style="auto" />
      <View style={[styles.root, { backgroundColor: colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
