import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildMoonPath } from '@/src/shared/pregnancy/moonPath';
import { useTheme } from '@/src/shared/theme/useTheme';

interface MoonProps {
  /** 1–10 waxes from a thin crescent to full; 0 is unlit. */
  month: number;
  size: number;
}

/** A moon of radius 10 at the origin of the surrounding `Svg`. */
export function MoonShape({ month }: Pick<MoonProps, 'month'>): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={10} fill={colors.progressTrack} />
      {month > 0 && <Path d={buildMoonPath(month)} fill={colors.accent} />}
    </>
  );
}

export function Moon({ month, size }: MoonProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-10 -10 20 20">
      <MoonShape month={month} />
    </Svg>
  );
}
