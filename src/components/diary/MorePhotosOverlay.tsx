import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/src/components/text/Badge';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { SPACING } from '@/src/shared/theme/metrics';

interface MorePhotosOverlayProps {
  hiddenCount: number;
}

/** "+3" in the bottom right corner of its parent. Renders nothing for 0 or less. */
export function MorePhotosOverlay({ hiddenCount }: MorePhotosOverlayProps): ReactElement | null {
  if (hiddenCount <= 0) return null;
  return (
    <View style={styles.corner}>
      <Badge label={`+${formatInteger(hiddenCount)}`} maxScale={1.3} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
