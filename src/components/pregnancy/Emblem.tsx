import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { MONTH_NUMBERS } from '@/src/shared/pregnancy/gestation';
import { buildOrbitTransform } from '@/src/shared/pregnancy/moonPath';
import { useTheme } from '@/src/shared/theme/useTheme';
import { MoonShape } from './Moon';

const ORBIT_RADIUS = 80;
const CRESCENT_PATH = 'M2 -38A38 38 0 1 0 37 9A29.5 29.5 0 0 1 2 -38Z';
const HEART_PATH = 'M18 5C8 -2 4 -7 4 -13A7.5 7.5 0 0 1 18 -16.5A7.5 7.5 0 0 1 32 -13C32 -7 28 -2 18 5Z';

interface EmblemProps {
  size: number;
}

/** Tenmoon's emblem: a crescent that holds a heart, circled by the ten months. */
export function Emblem({ size }: EmblemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-92 -92 184 184">
      <Circle r={55} fill={colors.surface} />
      <Path d={CRESCENT_PATH} fill={colors.decorative} />
      <Path d={HEART_PATH} fill={colors.accent} />
      {MONTH_NUMBERS.map((month) => (
        <G key={month} transform={buildOrbitTransform(month, ORBIT_RADIUS, 1.1)}>
          <MoonShape month={month} />
        </G>
      ))}
    </Svg>
  );
}
