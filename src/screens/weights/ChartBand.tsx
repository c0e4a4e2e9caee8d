import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { buildLinePath, type ChartGeometry } from '@/src/components/charts/chartGeometry';
import { useTheme } from '@/src/shared/theme/useTheme';
import type { ReferenceBand } from '@/src/shared/weights/referenceBands';

export const BAND_OPACITY = 0.18;
export const MEDIAN_DASHES = '4 4';

const TOTAL_BAR_WIDTH = 14;

interface ChartBandProps {
  band: ReferenceBand;
  geometry: ChartGeometry;
}

/** The usual range and its median, cut off where they leave the plot. A band of one point is a bar. */
export function ChartBand({ band, geometry }: ChartBandProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const { plot, getX, getY } = geometry;
  const upperEdge = band.map(({ week, high }) => ({ x: getX(week), y: getY(high) }));
  const lowerEdge = band.map(({ week, low }) => ({ x: getX(week), y: getY(low) })).reverse();
  const medianLine = band.flatMap(({ week, median }) => (median ? { x: getX(week), y: getY(median) } : []));
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={plot.left} y={plot.top} width={plot.right - plot.left} height={plot.bottom - plot.top} />
        </ClipPath>
      </Defs>
      <G testID="chart-band" clipPath={`url(#${clipId})`}>
        <Path
          d={`${buildLinePath([...upperEdge, ...lowerEdge])}Z`}
          fill={colors.success}
          fillOpacity={BAND_OPACITY}
          {...(band.length === 1 && {
            stroke: colors.success,
            strokeOpacity: 2 * BAND_OPACITY,
            strokeWidth: TOTAL_BAR_WIDTH,
          })}
        />
        {medianLine.length > 0 && (
          <Path
            d={buildLinePath(medianLine)}
            fill="none"
            stroke={colors.success}
            strokeDasharray={MEDIAN_DASHES}
          />
        )}
      </G>
    </>
  );
}
