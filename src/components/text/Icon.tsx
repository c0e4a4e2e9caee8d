import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTextColorStyle } from './useTextColorStyle';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * A decorative glyph. The control around it carries the accessible name. The font is loaded before the first screen, so
 * this is plain text: the icon set's own component adds two class components and a font lookup to each icon.
 */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const colorStyle = useTextColorStyle(color);

  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.icon, colorStyle, { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily() },
});
