import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { StyleSheet } from 'react-native';
import { getActiveLanguage } from '@/src/shared/i18n/language';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Fraunces_600SemiBold };

export interface FontStyle {
  /** Undefined selects the system font, at `fontWeight`. */
  fontFamily?: keyof typeof FONT_ASSETS;
  fontWeight?: '400' | '600' | '700';
  fontSize: number;
  lineHeight: number;
}

const LATIN_FONTS = StyleSheet.create({
  hero: { fontFamily: 'Fraunces_600SemiBold', fontSize: 72, lineHeight: 84 },
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 52, lineHeight: 60 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 20, lineHeight: 26 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
  labelBold: { fontFamily: 'Figtree_700Bold', fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
  captionLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  small: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16 },
  smallLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 17 },
} satisfies Record<string, FontStyle>);

export type TextVariant = keyof typeof LATIN_FONTS;

const DEFAULT_MAX_SCALE = 2;

/** Large variants grow less, as the systems' own titles do, so that a word fits the screen. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = { hero: 1, display: 1.2, title: 1.4, heading: 1.7 };

/** The bundled fonts have no Japanese. Its characters fill their em square, so they are smaller for the same line. */
const JAPANESE_FONTS = StyleSheet.create<Record<TextVariant, FontStyle>>({
  hero: { fontWeight: '700', fontSize: 52, lineHeight: 68 },
  display: { fontWeight: '700', fontSize: 42, lineHeight: 58 },
  title: { fontWeight: '700', fontSize: 21, lineHeight: 32 },
  heading: { fontWeight: '700', fontSize: 18, lineHeight: 26 },
  body: { fontWeight: '400', fontSize: 15, lineHeight: 24 },
  label: { fontWeight: '600', fontSize: 15, lineHeight: 22 },
  labelBold: { fontWeight: '700', fontSize: 15, lineHeight: 22 },
  caption: { fontWeight: '400', fontSize: 13, lineHeight: 19 },
  captionLabel: { fontWeight: '600', fontSize: 13, lineHeight: 19 },
  small: { fontWeight: '400', fontSize: 11, lineHeight: 16 },
  smallLabel: { fontWeight: '600', fontSize: 12, lineHeight: 17 },
});

/**
 * Returns the font of `variant` in the active language, at the system's `fontScale`. Text that uses it sets
 * `allowFontScaling={false}`, which keeps line heights exact for lists with fixed row heights.
 */
export function getFontStyle(variant: TextVariant, fontScale: number): FontStyle {
  const font = (getActiveLanguage() === 'ja' ? JAPANESE_FONTS : LATIN_FONTS)[variant];
  const scale = Math.min(fontScale, MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE);
  if (scale === 1) return font;
  return { ...font, fontSize: font.fontSize * scale, lineHeight: Math.ceil(font.lineHeight * scale) };
}
