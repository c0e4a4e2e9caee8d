import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTheme } from '@/src/shared/theme/useTheme';
import { BAND_OPACITY, MEDIAN_DASHES } from './ChartBand';

export const SWATCH_SIZE = { width: 20, height: 14 };

interface BandSwatchProps {
  hasMedian: boolean;
}

export function BandSwatch({ hasMedian }: BandSwatchProps): ReactElement {
  const { colors } = useTheme();
  const centerY = SWATCH_SIZE.height / 2;

  return (
    <Svg aria-hidden {...SWATCH_SIZE}>
      <Rect {...SWATCH_SIZE} rx={4} fill={colors.success} fillOpacity={BAND_OPACITY} />
      {hasMedian && (
        <Line
          x2={SWATCH_SIZE.width}
          y1={centerY}
          y2={centerY}
          stroke={colors.success}
          strokeDasharray={MEDIAN_DASHES}
        />
      )}
    </Svg>
  );
}
