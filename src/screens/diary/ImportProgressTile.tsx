import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import type { ImportProgress } from '@/src/shared/diary/usePhotoImport';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface ImportProgressTileProps {
  progress: ImportProgress;
}

/** Holds the position of the photo that is being added. */
export function ImportProgressTile({
  progress: { completedCount, totalCount },
}: ImportProgressTileProps): ReactElement {
  const { colors } = useTheme();
  const position = completedCount + 1;
  const addingLabel = totalCount > 0 ? t`Adding ${position} of ${totalCount}` : null;
  useAnnouncement(addingLabel);
  return (
    <View style={[styles.tile, { backgroundColor: colors.background }]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="captionLabel" color="textSecondary" align="center" maxScale={1.4}>
        {addingLabel ?? t`One moment…`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
  },
});
