import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import { formatList } from '@/src/shared/i18n/formatList';
import { formatInteger } from '@/src/shared/i18n/numbers';
import { COLLECTION_KEYS, formatRecordCounts, type RecordCounts } from '@/src/shared/records/recordCounts';
import { RECORD_TYPES, type RecordKey } from '@/src/shared/records/recordTypes';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

/** These have a tile, even when there are none. The other types share one line of text. */
const TILES: { key: RecordKey; formatNoun: (count: number) => string }[] = [
  { key: 'entries', formatNoun: (count) => plural(count, { one: 'entry', other: 'entries' }) },
  { key: 'photos', formatNoun: (count) => plural(count, { one: 'photo', other: 'photos' }) },
];

interface RecordCountTilesProps {
  counts: RecordCounts;
}

/** Use it on a `surface` background. */
export function RecordCountTiles({ counts }: RecordCountTilesProps): ReactElement {
  const { colors } = useTheme();
  const otherKeys = COLLECTION_KEYS.filter((key) => !TILES.some((tile) => tile.key === key));
  const otherCounts = formatList(formatRecordCounts(counts, otherKeys));
  return (
    <View style={styles.counts}>
      <View style={styles.tiles}>
        {TILES.map(({ key, formatNoun }) => (
          <View
            key={key}
            accessible
            role="group"
            aria-label={RECORD_TYPES[key].formatCount(counts[key])}
            style={[styles.tile, { backgroundColor: colors.background }]}
          >
            <AppText variant="title">{formatInteger(counts[key])}</AppText>
            <AppText variant="caption" color="textSecondary" maxScale={1.3}>
              {formatNoun(counts[key])}
            </AppText>
          </View>
        ))}
      </View>
      {otherCounts !== '' && <Footnote text={t`With ${otherCounts}.`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
});
