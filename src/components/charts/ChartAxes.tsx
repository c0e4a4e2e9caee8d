import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import type { FontStyle } from '@/src/components/text/typography';
import type { ChartAxesData } from '@/src/shared/charts/chartData';
import { formatDecimal } from '@/src/shared/measures/measureText';
import { useTheme } from '@/src/shared/theme/useTheme';
import { LABEL_GAP, type ChartGeometry } from './chartGeometry';

/** The drop from a label's center to its baseline, as a share of the font size. */
const BASELINE_RATIO = 0.35;
/** The approximate width of a letter, as a share of the font size. */
const UNIT_LETTER_WIDTH_RATIO = 0.75;

interface ChartAxesProps {
  data: ChartAxesData;
  geometry: ChartGeometry;
  font: FontStyle;
}

function formatWeekTick(week: number): string {
  const weekText = String(week).replace('-', '−');
  return t`${weekText}w`;
}

/** The grid, both axes' labels and the today line. */
export function ChartAxes({ data, geometry, font }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const { plot, getX, getY } = geometry;
  const { fontFamily, fontSize } = font;
  const labelProps = { fontFamily, fontSize, fill: colors.textSecondary };
  const labelX = plot.left - LABEL_GAP;
  const captionY = plot.top - fontSize - LABEL_GAP / 2;
  // Keeps the today label clear of the unit label.
  const minTodayLabelX = (data.unit.length * UNIT_LETTER_WIDTH_RATIO + 2) * fontSize;
  const todayX = data.todayWeek === null ? null : getX(data.todayWeek);
  return (
    <>
      <Text {...labelProps} x={0} y={captionY}>
        {data.unit}
      </Text>
      {data.valueAxis.ticks.map((tick) => (
        <G key={tick}>
          <Line x1={plot.left} x2={plot.right} y1={getY(tick)} y2={getY(tick)} stroke={colors.surfaceTint} />
          <Text {...labelProps} x={labelX} y={getY(tick) + fontSize * BASELINE_RATIO} textAnchor="end">
            {formatDecimal(tick)}
          </Text>
        </G>
      ))}
      {geometry.labeledWeeks.map((tick) => (
        <Text
          key={tick}
          {...labelProps}
          x={getX(tick)}
          y={plot.bottom + fontSize + LABEL_GAP}
          textAnchor="middle"
        >
          {formatWeekTick(tick)}
        </Text>
      ))}
      {todayX !== null && (
        <G testID="chart-today-line">
          <Line
            x1={todayX}
            x2={todayX}
            y1={captionY + LABEL_GAP}
            y2={plot.bottom}
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
          <Text
            {...labelProps}
            x={Math.max(todayX, minTodayLabelX)}
            y={captionY}
            textAnchor="middle"
          >{t`Today`}</Text>
        </G>
      )}
    </>
  );
}
