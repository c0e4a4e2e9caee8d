import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { getBabyDrawingSvg } from '@/src/shared/weekGuide/babyDrawings';

interface BabyDrawingProps {
  week: number;
  hasTwins: boolean;
  /** The circle's diameter. */
  size: number;
}

/** The caller checks the policy and the setting `babyDrawingVisible`. */
export function BabyDrawing({ week, hasTwins, size }: BabyDrawingProps): ReactElement {
  // A document resolves a duplicate id to the first drawing, which has no gradient while its screen is hidden.
  const svg = getBabyDrawingSvg(week, hasTwins).replaceAll('-womb', useId());

  return (
    <View aria-hidden testID="baby-drawing">
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}
