import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, size = 24, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
