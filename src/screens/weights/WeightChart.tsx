import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { hasTwins } from '@/src/shared/babies/babyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { getFontStyle } from '@/src/shared/theme/typography';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { ShownWeight } from '@/src/shared/weights/shownWeights';
import type { WeightChartData } from '@/src/shared/weights/weightChart';
import { ChartAxes } from './ChartAxes';
import { ChartBand } from './ChartBand';
import { buildChartGeometry, findNearestPoint, type Position } from './chartGeometry';
import { ChartSelection } from './ChartSelection';
import { ChartSeries } from './ChartSeries';

const MAX_LABEL_SCALE = 1.3;
/** A drag belongs to the graph once it has moved this far sideways, and to the list if it moves vertically first. */
const DRAG_THRESHOLD = 8;
/** A finger that rests on a point before it lifts still selects it. */
const MAX_TAP_DURATION_MS = 10_000;

interface WeightChartProps {
  data: WeightChartData;
  width: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatPointLabel: (weight: ShownWeight) => string;
}

/** A tap or a sideways drag selects the nearest point, and a second tap on it clears the selection. */
export function WeightChart({ data, width, summary, formatPointLabel }: WeightChartProps): ReactElement {
  const isTwins = hasTwins(usePregnancy());
  const { fontScale } = useTheme();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const font = getFontStyle('small', Math.min(fontScale, MAX_LABEL_SCALE));
  const geometry = buildChartGeometry(data, width, font.fontSize);
  const selectedPoint = geometry.points.find(({ weight }) => weight.id === selectedId);

  function selectWeight(weightId: string | null): void {
    if (weightId !== selectedId) playSelectionHaptic();
    setSelectedId(weightId);
  }

  function findWeightId(touch: Position): string {
    return findNearestPoint(geometry.points, touch).weight.id;
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((touch) => selectWeight(findWeightId(touch)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((touch) => {
      const weightId = findWeightId(touch);
      selectWeight(weightId === selectedId ? null : weightId);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false}>
        <Svg width={width} height={geometry.height}>
          <ChartAxes data={data} geometry={geometry} font={font} />
          {data.band.length > 0 && <ChartBand band={data.band} geometry={geometry} />}
          {[null, 1, 2].map((babyNumber) => (
            <ChartSeries
              key={babyNumber}
              isNamed={isTwins}
              points={geometry.points.filter(({ weight }) => weight.babyNumber === babyNumber)}
            />
          ))}
        </Svg>
        {selectedPoint && (
          <ChartSelection
            position={selectedPoint}
            label={formatPointLabel(selectedPoint.weight)}
            geometry={geometry}
          />
        )}
      </View>
    </GestureDetector>
  );
}
