import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/src/shared/theme/palette';
import { getFontStyle, type TextVariant } from '@/src/shared/theme/typography';
import { useTheme } from '@/src/shared/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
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
  const { colors, fontScale } = useTheme();
  const fontStyle = getFontStyle(variant, Math.min(fontScale, maxScale));
  return (
    <Text
      allowFontScaling={false}
      style={[{ ...fontStyle, color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
