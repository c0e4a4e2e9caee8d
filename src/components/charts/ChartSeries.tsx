import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { ChartLine, ChartPoint } from '@/src/shared/charts/chartData';
import { useTheme } from '@/src/shared/theme/useTheme';
import { buildLinePath, type Position } from './chartGeometry';

/** Above this count the markers would hide the line, and only the last point has one. */
const MAX_MARKER_COUNT = 24;

export function ChartSeries({ points, color, dashes }: ChartLine<ChartPoint & Position>): ReactElement {
  const { colors } = useTheme();
  const markedPoints = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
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
        const isLast = point === points.at(-1);
        return (
          <Circle
            key={point.id}
            testID="chart-point"
            cx={point.x}
            cy={point.y}
            r={isLast ? 5 : 3.5}
            fill={isLast ? colors[color] : colors.surface}
            stroke={colors[color]}
            strokeWidth={2}
          />
        );
      })}
    </>
  );
}
