import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/src/shared/theme/useTheme';

interface NoteTileProps {
  size: number;
}

/** A handwritten page, in place of the thumbnail of an entry without photos. */
export function NoteTile({ size }: NoteTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={84} cy={86} r={36} fill={colors.progressTrack} opacity={0.6} />
      <G transform="rotate(-6 48 48)">
        <Rect x={24} y={19} width={48} height={60} rx={6} fill={colors.surface} />
        <Path d="M33 35h18" stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round" />
        <Path
          d="M33 47q4-3 7.5 0t7.5 0 7.5 0 7.5 0M33 57q4-3 7.5 0t7.5 0 7.5 0 7.5 0M33 67q4-3 7.5 0t7.5 0"
          fill="none"
          stroke={colors.outline}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Rect x={38} y={14} width={20} height={9} rx={2} fill={colors.decorative} />
      </G>
    </Svg>
  );
}
