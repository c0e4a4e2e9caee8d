import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import type { ChartGeometry } from '@/src/components/charts/chartGeometry';
import { getFontStyle } from '@/src/components/text/typography';
import { PRESSURE_LINE_STYLES, PRESSURE_NAMES } from '@/src/shared/bloodPressure/bloodPressureChart';
import { PRESSURE_THRESHOLDS } from '@/src/shared/bloodPressure/bloodPressureLevel';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { useTheme } from '@/src/shared/theme/useTheme';

const LABEL_OFFSET = 4;

interface ThresholdLinesProps {
  geometry: ChartGeometry;
}

/** Marks 140 and 90. No band is drawn below them, since it would read as "normal". */
export function ThresholdLines({ geometry: { plot, getY } }: ThresholdLinesProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('smallLabel', 1);
  return (
    <>
      {PRESSURE_NAMES.map((name) => {
        const threshold = PRESSURE_THRESHOLDS.high[name];
        const color = colors[PRESSURE_LINE_STYLES[name].color];
        const y = getY(threshold);
        return (
          <G key={name}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={color} strokeOpacity={0.55} />
            <Text
              x={plot.right}
              y={y - LABEL_OFFSET}
              textAnchor="end"
              fill={color}
              fontFamily={fontFamily}
              fontSize={fontSize}
            >
              {formatInteger(threshold)}
            </Text>
          </G>
        );
      })}
    </>
  );
}
