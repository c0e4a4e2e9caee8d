import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BellyPair } from '@/src/components/belly/BellyPair';
import { NightPanel } from '@/src/components/cards/NightPanel';
import { AppText } from '@/src/components/text/AppText';
import type { BellyPhoto } from '@/src/shared/belly/bellyPhotos';
import { formatPairTitle } from '@/src/shared/belly/bellyText';
import { SPACING } from '@/src/shared/theme/metrics';

interface BellyPairPanelProps {
  leftPhoto: BellyPhoto;
  rightPhoto: BellyPhoto;
}

export function BellyPairPanel({ leftPhoto, rightPhoto }: BellyPairPanelProps): ReactElement {
  return (
    <NightPanel style={styles.panel}>
      <AppText variant="label" color="moonlight" align="center" maxScale={1.5}>
        {formatPairTitle(leftPhoto, rightPhoto)}
      </AppText>
      <BellyPair leftPhoto={leftPhoto} rightPhoto={rightPhoto} />
    </NightPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
});
