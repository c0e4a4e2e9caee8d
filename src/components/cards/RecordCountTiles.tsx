import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import type { ArchiveType } from '@/src/shared/backup/archiveSchemas';
import { RECORD_TABLES, type RecordCounts, type RecordTable } from '@/src/shared/domain/recordCounts';
import { formatRecordNoun } from '@/src/shared/formatting/backupText';
import { formatInteger } from '@/src/shared/formatting/numbers';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const TABLES_BY_TYPE: Record<ArchiveType, readonly RecordTable[]> = {
  fullBackup: RECORD_TABLES,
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
      {TABLES_BY_TYPE[type].map((table) => {
        const count = formatInteger(counts[table]);
        const noun = formatRecordNoun(table, counts[table]);
        return (
          <View
            key={table}
            accessible
            role="group"
            aria-label={`${count} ${noun}`}
            style={[styles.tile, { backgroundColor: colors.background }]}
          >
            <AppText variant="title">{count}</AppText>
            <AppText variant="caption" color="textSecondary" maxScale={1.3}>
              {noun}
            </AppText>
          </View>
        );
      })}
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
