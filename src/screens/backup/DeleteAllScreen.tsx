import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { IntroCard } from '@/src/components/cards/IntroCard';
import { RowCard } from '@/src/components/cards/RowCard';
import { FieldError } from '@/src/components/fields/FieldError';
import { TextField } from '@/src/components/fields/TextField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { ListRow } from '@/src/components/lists/ListRow';
import { formatLastBackup } from '@/src/shared/backup/backupText';
import { useRecordCounts } from '@/src/shared/backup/useBackupStatus';
import { useLocalClock } from '@/src/shared/dates/useToday';
import { formatFailure } from '@/src/shared/errors/formatFailure';
import { formatList } from '@/src/shared/i18n/formatList';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';
import { formatRecordCounts } from '@/src/shared/records/recordCounts';
import { useDeleteAll } from '@/src/shared/recovery/useDeleteAll';
import { useSettings } from '@/src/shared/settings/useSettings';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllScreen({ navigation }: RootScreenProps<'DeleteAll'>): ReactElement {
  const { data: counts } = useRecordCounts();
  const deleteAll = useDeleteAll();
  const lastBackup = formatLastBackup(useSettings().lastBackupAt, useLocalClock());
  const [typedText, setTypedText] = useState('');
  const records = (counts && formatList(formatRecordCounts(counts))) || t`all records`;
  // A Japanese keyboard types full-width letters.
  const typedWord = typedText.normalize('NFKC').trim();
  const needsCapitals = typedWord !== CONFIRMATION_WORD && typedWord.toUpperCase() === CONFIRMATION_WORD;
  return (
    <>
      <ScreenHeader title={t`Delete all data`} exit="back" />
      <ScrollContent>
        <IntroCard
          title={t`This can’t be undone`}
          message={t`It removes ${records} from this phone, with every pregnancy and your settings. Files that you saved elsewhere stay.`}
        />
        <RowCard>
          <ListRow
            icon="shield-check-outline"
            title={t`Save a backup first`}
            subtitle={lastBackup}
            onPress={() => navigation.navigate('FullBackup', { isSaveOnly: true })}
          />
        </RowCard>
        <Card>
          <TextField
            label={t`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            error={needsCapitals ? t`Type it in capital letters: DELETE` : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FieldError message={deleteAll.error && formatFailure(t`Nothing was deleted.`, deleteAll.error)} />
          <Button
            label={t`Delete everything`}
            variant="danger"
            icon="trash-can-outline"
            isDisabled={typedWord !== CONFIRMATION_WORD}
            isBusy={deleteAll.isPending}
            onPress={() => deleteAll.mutate()}
          />
        </Card>
      </ScrollContent>
    </>
  );
}
