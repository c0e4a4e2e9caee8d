import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordCountTiles } from '@/src/components/backup/RecordCountTiles';
import { Button } from '@/src/components/buttons/Button';
import { SegmentedControl } from '@/src/components/buttons/SegmentedControl';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { AppText } from '@/src/components/text/AppText';
import { Footnote } from '@/src/components/text/Footnote';
import type { CheckedArchive } from '@/src/shared/backup/checkPickedFile';
import {
  getIncomingRecords,
  isRecordSetEmpty,
  planRestore,
  type RestoreChoice,
} from '@/src/shared/backup/restorePlan';
import { describeArchive, describeMerge, describeReplacement } from '@/src/shared/backup/restoreText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { formatPregnancyStatus } from '@/src/shared/pregnancy/gestationLabels';
import { hasPregnancyConflict, type PregnancySource } from '@/src/shared/records/mergeRecords';
import type { RecordChanges } from '@/src/shared/records/recordChanges';
import { countRecords } from '@/src/shared/records/recordCounts';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';

const SOURCE_OPTIONS = [
  { value: 'backup', label: msg`The backup’s` },
  { value: 'phone', label: msg`This phone’s` },
] as const;

interface RestorePreviewViewProps {
  checked: CheckedArchive;
  onRestore: (choice: RestoreChoice) => void;
  onCancel: () => void;
}

export function RestorePreviewView({ checked, onRestore, onCancel }: RestorePreviewViewProps): ReactElement {
  const { archive, snapshot } = checked;
  const { timeZone } = useLocalClock();
  const title = archive.type === 'epub' ? t`Restore this diary?` : t`Restore this backup?`;
  useAnnouncement(title);

  return (
    <ScrollContent>
      <IntroCard title={title} message={describeArchive(archive, timeZone)}>
        <RecordCountTiles counts={countRecords(archive.records)} type={archive.type} />
      </IntroCard>
      {isRecordSetEmpty(snapshot.records) ? (
        <Button label={t`Restore`} onPress={() => onRestore({ mode: 'replace' })} />
      ) : (
        <RestoreChoices checked={checked} onRestore={onRestore} />
      )}
      <Button label={t`Cancel`} variant="text" onPress={onCancel} />
    </ScrollContent>
  );
}

function RestoreChoices({
  checked: { archive, snapshot },
  onRestore,
}: Omit<RestorePreviewViewProps, 'onCancel'>): ReactElement {
  const { clock } = useServices();
  const [pregnancySource, setPregnancySource] = useState<PregnancySource>('backup');
  const mergeChoice: RestoreChoice = { mode: 'merge', pregnancySource };
  const localPregnancy = snapshot.records.pregnancy;
  const hasConflict = hasPregnancyConflict(
    localPregnancy,
    getIncomingRecords(snapshot.records, archive).pregnancy,
  );
  const previewChanges = (choice: RestoreChoice): RecordChanges =>
    planRestore(snapshot, archive, choice, clock.getNow()).changes;
  const replacementText = describeReplacement(previewChanges({ mode: 'replace' }), archive.type);

  async function confirmReplacement(): Promise<void> {
    const choice = await showDialog({
      title: t`Replace what is on this phone?`,
      message: joinSentences([replacementText, t`This can’t be undone.`]),
      actions: [{ label: t`Replace`, value: 'replace', variant: 'danger' }],
    });
    if (choice) onRestore({ mode: 'replace' });
  }

  return (
    <Card>
      {hasConflict && localPregnancy && (
        <View style={styles.group}>
          <AppText variant="label">{t`Which dates should Merge keep?`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t`The backup says ${{ backupStatus: formatPregnancyStatus(archive.records.pregnancy) }}. This phone says ${{ localStatus: formatPregnancyStatus(localPregnancy) }}.`}
          </AppText>
          <SegmentedControl
            label={t`Dates to keep`}
            options={SOURCE_OPTIONS.map(({ value, label }) => ({ value, label: t(label) }))}
            value={pregnancySource}
            onChange={setPregnancySource}
          />
        </View>
      )}
      <View style={styles.group}>
        <Button label={t`Merge`} onPress={() => onRestore(mergeChoice)} />
        <Footnote text={describeMerge(previewChanges(mergeChoice))} />
      </View>
      <View style={styles.group}>
        <Button label={t`Replace all`} variant="danger" onPress={() => void confirmReplacement()} />
        <Footnote text={replacementText} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
