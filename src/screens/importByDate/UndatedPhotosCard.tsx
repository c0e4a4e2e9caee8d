import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { ListRow } from '@/src/components/lists/ListRow';
import type { ImportCandidate } from '@/src/shared/importByDate/importCandidates';
import { formatUndatedCount } from '@/src/shared/importByDate/importText';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { PickedThumbnail } from './PickedThumbnail';

interface UndatedPhotosCardProps {
  /** The photos without a usable date of their own. */
  candidates: ImportCandidate[];
  onPress: () => void;
}

/** Highlighted until each photo has a date. It then stays, so that the dates can be changed. */
export function UndatedPhotosCard({ candidates, onPress }: UndatedPhotosCardProps): ReactElement | null {
  const { colors } = useTheme();
  const undated = candidates.filter(({ date }) => date === null);
  const shownCandidate = undated[0] ?? candidates[0];

  if (!shownCandidate) return null;
  const isComplete = undated.length === 0;
  const datedCount = candidates.length;
  return (
    <Card style={[styles.card, !isComplete && { backgroundColor: colors.highlightTint }]}>
      <ListRow
        leading={<PickedThumbnail uri={shownCandidate.uri} size={48} />}
        title={
          isComplete
            ? plural(datedCount, { one: 'You dated # photo', other: 'You dated # photos' })
            : formatUndatedCount(undated.length)
        }
        subtitle={isComplete ? t`Change the day` : t`Choose the day`}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxs },
});
