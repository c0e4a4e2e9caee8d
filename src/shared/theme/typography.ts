import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Fraunces_600SemiBold };

export interface FontStyle {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
}

/** Large variants have a lower `maxScale`, as the systems' own titles do, so that a word fits the screen. */
const TEXT_VARIANTS = {
  hero: { fontFamily: 'Fraunces_600SemiBold', fontSize: 72, lineHeight: 84, maxScale: 1 },
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 52, lineHeight: 60, maxScale: 1.2 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 36, maxScale: 1.4 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 23, maxScale: 2 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  labelBold: { fontFamily: 'Figtree_700Bold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19, maxScale: 2 },
  small: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16, maxScale: 2 },
  smallLabel: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 17, maxScale: 2 },
} satisfies Record<string, FontStyle & { maxScale: number }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Returns the font of `variant` at the system's `fontScale`. Text that uses it sets `allowFontScaling={false}`,
 * which keeps line heights exact for lists with fixed row heights.
 */
export function getFontStyle(variant: TextVariant, fontScale: number): FontStyle {
  const { fontFamily, fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) };
}
