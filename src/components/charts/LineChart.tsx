import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { getFontStyle } from '@/src/components/text/typography';
import type { ChartAxesData, ChartLine, ChartPoint } from '@/src/shared/charts/chartData';
import { useTheme } from '@/src/shared/theme/useTheme';
import { ChartAxes } from './ChartAxes';
import { useChartWidth } from './ChartCard';
import { buildChartGeometry, findNearestPoint, type ChartGeometry, type Position } from './chartGeometry';
import { ChartSelection } from './ChartSelection';
import { ChartSeries } from './ChartSeries';

const MAX_LABEL_SCALE = 1.3;
/** A drag belongs to the graph once it has moved this far sideways, and to the list if it moves vertically first. */
const DRAG_THRESHOLD = 8;
/** A finger that rests on a point before it lifts still selects it. */
const MAX_TAP_DURATION_MS = 10_000;

interface LineChartProps<Point extends ChartPoint> {
  axes: ChartAxesData;
  /** Each has at least one point, and its own color. */
  lines: ChartLine<Point>[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatPointLabel: (point: Point) => string;
  /** Draws SVG elements behind the lines. */
  renderBackground: (geometry: ChartGeometry) => ReactNode;
}

/** Values by week. A tap or a sideways drag selects the nearest point, and a second tap on it clears the selection. */
export function LineChart<Point extends ChartPoint>({
  axes,
  lines,
  summary,
  formatPointLabel,
  renderBackground,
}: LineChartProps<Point>): ReactElement {
  const { fontScale } = useTheme();
  const width = useChartWidth();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const font = getFontStyle('small', Math.min(fontScale, MAX_LABEL_SCALE));
  const geometry = buildChartGeometry(axes, width, font.fontSize);
  const plottedLines = lines.map((line) => ({
    ...line,
    points: line.points.map((point) => ({
      ...point,
      x: geometry.getX(point.week),
      y: geometry.getY(point.value),
    })),
  }));
  const points = plottedLines.flatMap((line) => line.points);
  const selectedPoint = points.find(({ id }) => id === selectedId);

  function selectPoint(pointId: string | null): void {
    if (pointId !== selectedId) playSelectionHaptic();
    setSelectedId(pointId);
  }

  function findPointId(touch: Position): string {
    return findNearestPoint(points, touch).id;
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((touch) => selectPoint(findPointId(touch)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((touch) => {
      const pointId = findPointId(touch);
      selectPoint(pointId === selectedId ? null : pointId);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false}>
        <Svg width={width} height={geometry.height}>
          <ChartAxes data={axes} geometry={geometry} font={font} />
          {renderBackground(geometry)}
          {plottedLines.map((line) => (
            <ChartSeries key={line.color} {...line} />
          ))}
        </Svg>
        {selectedPoint && (
          <ChartSelection
            position={selectedPoint}
            label={formatPointLabel(selectedPoint)}
            geometry={geometry}
          />
        )}
      </View>
    </GestureDetector>
  );
}
