import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { BabyNumber } from '@/src/shared/babies/babyRecord';
import type { ColorName } from '@/src/shared/theme/palette';
import { useTheme } from '@/src/shared/theme/useTheme';
import { buildLinePath, type PlottedPoint } from './chartGeometry';

/** Above this count the markers would hide the line, and only the latest point has one. */
const MAX_MARKER_COUNT = 24;

/** The second twin's line differs in its dashes too, so that color is not the only cue. */
export function getSeriesStyle(babyNumber: BabyNumber | null): { color: ColorName; dashes?: string } {
  return babyNumber === 2 ? { color: 'secondSeries', dashes: '5 6' } : { color: 'accent' };
}

interface ChartSeriesProps {
  points: PlottedPoint[];
  /** The line is one twin's. */
  isNamed: boolean;
}

export function ChartSeries({ points, isNamed }: ChartSeriesProps): ReactElement | null {
  const { colors } = useTheme();
  const { color, dashes } = getSeriesStyle(isNamed ? (points[0]?.weight.babyNumber ?? null) : null);
  const markedPoints = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
  if (points.length === 0) return null;
  return (
    <>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeDasharray={dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markedPoints.map((point) => {
        const isLatest = point === points.at(-1);
        return (
          <Circle
            key={point.weight.id}
            testID="chart-point"
            cx={point.x}
            cy={point.y}
            r={isLatest ? 5 : 3.5}
            fill={isLatest ? colors[color] : colors.surface}
            stroke={colors[color]}
            strokeWidth={2}
          />
        );
      })}
    </>
  );
}
