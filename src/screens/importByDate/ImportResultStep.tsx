import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { TaskResultView } from '@/src/components/status/TaskResultView';
import { formatUnreadableCount } from '@/src/shared/diary/photoImportText';
import { joinSentences } from '@/src/shared/i18n/formatList';
import { formatSkippedCount } from '@/src/shared/importByDate/importText';
import type { ImportReview } from '@/src/shared/importByDate/useImportReview';

interface ImportResultStepProps {
  counts: ImportReview['counts'];
  skippedCount: number;
  onPickAgain: () => void;
}

export function ImportResultStep({ counts, skippedCount, onPickAgain }: ImportResultStepProps): ReactElement {
  const navigation = useNavigation();
  const { added: addedCount, unreadable: unreadableCount } = counts;
  const sentences = [];
  if (addedCount > 0) sentences.push(t`You’ll find each in your diary on its own day.`);
  if (skippedCount > 0) sentences.push(formatSkippedCount(skippedCount));
  if (unreadableCount > 0) sentences.push(formatUnreadableCount(unreadableCount));

  return (
    <TaskResultView
      outcome={addedCount === 0 && unreadableCount > 0 ? 'failure' : 'success'}
      title={plural(addedCount, { 0: 'No new photos', one: '# photo added', other: '# photos added' })}
      message={joinSentences(sentences)}
    >
      <Button label={t`See your diary`} onPress={() => navigation.goBack()} />
      <Button label={t`Choose more photos`} variant="text" onPress={onPickAgain} />
    </TaskResultView>
  );
}
