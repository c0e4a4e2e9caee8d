import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordCountTiles } from '@/src/components/backup/RecordCountTiles';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { Footnote } from '@/src/components/text/Footnote';
import type { CheckedArchive } from '@/src/shared/backup/checkPickedFile';
import { planRestore, type RestoreChoice } from '@/src/shared/backup/restorePlan';
import { describeArchive, describeMerge, describeReplacement } from '@/src/shared/backup/restoreText';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { matchPregnancies, type MergeAnswers } from '@/src/shared/records/matchPregnancies';
import type { RecordChanges } from '@/src/shared/records/recordChanges';
import { countRecords } from '@/src/shared/records/recordCounts';
import { useServices } from '@/src/shared/services/useServices';
import { showDialog } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';
import { PregnancyQuestions } from './PregnancyQuestions';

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
        <RecordCountTiles counts={countRecords(archive.records)} />
      </IntroCard>
      {snapshot.records.pregnancies.length === 0 ? (
        <Button label={t`Restore`} onPress={() => onRestore({ mode: 'replace', answers: {} })} />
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
  const [answers, setAnswers] = useState<MergeAnswers>({});
  const previewChanges = (mode: RestoreChoice['mode']): RecordChanges =>
    planRestore(snapshot, archive, { mode, answers }, clock.getNow()).changes;
  const hasKeptEntries =
    archive.type === 'epub' && snapshot.records.entries.some((entry) => entry.isExcludedFromBook);
  const replacementText = joinSentences([
    describeReplacement(previewChanges('replace'), archive.type),
    ...(hasKeptEntries ? [t`Entries that you left out of the book stay too.`] : []),
  ]);

  async function confirmReplacement(): Promise<void> {
    const choice = await showDialog({
      title: t`Replace what is on this phone?`,
      message: joinSentences([replacementText, t`This can’t be undone.`]),
      actions: [{ label: t`Replace`, value: 'replace', variant: 'danger' }],
    });
    if (choice) onRestore({ mode: 'replace', answers });
  }

  return (
    <Card>
      {matchPregnancies(snapshot.records, archive.records, answers).map((match) => (
        <PregnancyQuestions
          key={match.incoming.id}
          match={match}
          onAnswer={(answer) =>
            setAnswers({ ...answers, [match.incoming.id]: { ...answers[match.incoming.id], ...answer } })
          }
        />
      ))}
      <View style={styles.group}>
        <Button label={t`Merge`} onPress={() => onRestore({ mode: 'merge', answers })} />
        <Footnote text={describeMerge(previewChanges('merge'))} />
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
