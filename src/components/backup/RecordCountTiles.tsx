import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import type { ArchiveType } from '@/src/shared/backup/archiveSchemas';
import { formatRowCount } from '@/src/shared/database/RecordType';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { COLLECTION_KEYS, type RecordCounts } from '@/src/shared/records/recordCounts';
import { RECORD_TYPES, type RecordKey } from '@/src/shared/records/recordTypes';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** These have a tile even when there are none. */
const MAIN_KEYS: RecordKey[] = ['entries', 'photos'];

interface RecordCountTilesProps {
  counts: RecordCounts;
  /** Shows only the records that this type of file holds. */
  type: ArchiveType;
}

/** Use it on a `surface` background. */
export function RecordCountTiles({ counts, type }: RecordCountTilesProps): ReactElement {
  const { colors } = useTheme();
  const keys = COLLECTION_KEYS.filter(
    (key) => MAIN_KEYS.includes(key) || (type === 'fullBackup' && counts[key] > 0),
  );
  return (
    <View style={styles.grid}>
      {keys.map((key) => (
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
