import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import type { ArchiveType } from '@/src/shared/backup/archiveSchemas';
import { formatRowCount } from '@/src/shared/database/RecordType';
import { formatInteger } from '@/src/shared/i18n/numbers';
import type { RecordCounts } from '@/src/shared/records/recordCounts';
import { RECORD_KEYS, RECORD_TYPES, type RecordKey } from '@/src/shared/records/recordTypes';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const KEYS_BY_TYPE: Record<ArchiveType, readonly RecordKey[]> = {
  fullBackup: RECORD_KEYS,
  epub: ['entries', 'photos'],
};

interface RecordCountTilesProps {
  counts: RecordCounts;
  /** Shows only the records that this type of file holds. */
  type: ArchiveType;
}

/** Use it on a `surface` background. */
export function RecordCountTiles({ counts, type }: RecordCountTilesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {KEYS_BY_TYPE[type].map((key) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={formatRowCount(RECORD_TYPES[key], counts[key])}
          style={[styles.tile, { backgroundColor: colors.background }]}
        >
          <AppText variant="title">{formatInteger(counts[key])}</AppText>
          <AppText variant="caption" color="textSecondary" maxScale={1.3}>
            {RECORD_TYPES[key].formatNoun(counts[key])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
