import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/src/shared/theme/useTheme';
import { buildLinePath, type PlottedPoint } from './chartGeometry';

/** Above this count the markers would hide the line, and only the latest point has one. */
const MAX_MARKER_COUNT = 24;

interface ChartSeriesProps {
  points: PlottedPoint[];
}

export function ChartSeries({ points }: ChartSeriesProps): ReactElement {
  const { colors } = useTheme();
  const markedPoints = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
  return (
    <>
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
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
            fill={isLatest ? colors.accent : colors.surface}
            stroke={colors.accent}
            strokeWidth={2}
          />
        );
      })}
    </>
  );
}
