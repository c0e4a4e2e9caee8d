import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { getFontStyle, type TextVariant } from './typography';
import { useTextColorStyle } from './useTextColorStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignments;
  /** Lowers the variant's limit on the system text size, for text in a fixed space. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontScale } = useTheme();
  const colorStyle = useTextColorStyle(color);
  const fontStyle = getFontStyle(variant, Math.min(fontScale, maxScale));
  return (
    <Text
      allowFontScaling={false}
      style={[fontStyle, colorStyle, align && alignments[align], style]}
      {...textProps}
    />
  );
}

const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
