import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { MONTH_COUNT } from '@/src/shared/domain/gestation';
import { useTheme } from '@/src/shared/theme/useTheme';

interface MoonProps {
  /** 1–10 waxes from a thin crescent to full; 0 is unlit. */
  month: number;
  size: number;
}

/** Returns the lit part of a moon of radius 10: its right edge, then the terminator as half an ellipse. */
function buildLitPath(month: number): string {
  const terminatorX = 10 - (20 * month) / MONTH_COUNT;
  return `M0 -10 A10 10 0 0 1 0 10 A${Math.abs(terminatorX)} 10 0 0 ${terminatorX < 0 ? 1 : 0} 0 -10Z`;
}

/** A moon of radius 10 at the origin of the surrounding `Svg`. */
export function MoonShape({ month }: Pick<MoonProps, 'month'>): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={10} fill={colors.progressTrack} />
      {month > 0 && <Path d={buildLitPath(month)} fill={colors.accent} />}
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
