import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { RecordCountTiles } from '@/src/components/cards/RecordCountTiles';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import type { CheckedArchive } from '@/src/shared/backup/checkPickedFile';
import type { RestoreChoice } from '@/src/shared/backup/restoreArchive';
import {
  describeArchive,
  describeReplacement,
  describeReplacementLoss,
} from '@/src/shared/backup/restoreText';
import type { PregnancySource } from '@/src/shared/domain/mergeRecords';
import { countRecords } from '@/src/shared/domain/recordCounts';
import { formatPregnancyStatus } from '@/src/shared/formatting/backupText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';

const SOURCE_OPTIONS = [
  { value: 'backup', label: 'The backup’s' },
  { value: 'phone', label: 'This phone’s' },
] as const;

interface RestorePreviewViewProps {
  checked: CheckedArchive;
  onRestore: (choice: RestoreChoice) => void;
  onCancel: () => void;
}

export function RestorePreviewView({ checked, onRestore, onCancel }: RestorePreviewViewProps): ReactElement {
  const { archive, preview } = checked;
  const [pregnancySource, setPregnancySource] = useState<PregnancySource>('backup');
  const title = archive.type === 'epub' ? 'Restore this diary?' : 'Restore this backup?';
  useAnnouncement(title);

  async function confirmReplacement(): Promise<void> {
    const loss = describeReplacementLoss(checked);
    const isConfirmed =
      loss === null ||
      (await showDialog({
        title: 'Replace what is on this phone?',
        message: `${loss} This can’t be undone.`,
        actions: [{ label: 'Replace', value: 'replace', variant: 'danger' }],
      })) === 'replace';
    if (isConfirmed) onRestore({ mode: 'replace' });
  }

  return (
    <ScrollContent>
      <IntroCard title={title} message={describeArchive(archive)}>
        <RecordCountTiles counts={countRecords(archive.records)} type={archive.type} />
      </IntroCard>
      <Card>
        {preview.hasPregnancyConflict && preview.phonePregnancy && (
          <View style={styles.group}>
            <AppText variant="label">Which dates should Merge keep?</AppText>
            <AppText variant="caption" color="textSecondary">
              {`The backup says ${formatPregnancyStatus(archive.records.pregnancy)}. This phone says ${formatPregnancyStatus(preview.phonePregnancy)}.`}
            </AppText>
            <SegmentedControl
              label="Dates to keep"
              options={SOURCE_OPTIONS}
              value={pregnancySource}
              onChange={setPregnancySource}
            />
          </View>
        )}
        <View style={styles.group}>
          <Button label="Merge" onPress={() => onRestore({ mode: 'merge', pregnancySource })} />
          <Footnote text="Adds what is new. Where both have a record, the newer one is kept. No photo is removed." />
        </View>
        <View style={styles.group}>
          <Button label="Replace all" variant="danger" onPress={() => void confirmReplacement()} />
          <Footnote text={describeReplacement(checked)} />
        </View>
      </Card>
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
