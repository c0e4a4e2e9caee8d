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
import { formatLastBackup, formatRecordCounts } from '@/src/shared/formatting/backupText';
import { useRecordCounts } from '@/src/shared/hooks/useBackupStatus';
import { useDeleteAll } from '@/src/shared/hooks/useDeleteAll';
import { useSettings } from '@/src/shared/hooks/useSettings';
import { useToday } from '@/src/shared/hooks/useToday';
import type { RootScreenProps } from '@/src/shared/navigation/routeParams';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllScreen({ navigation }: RootScreenProps<'DeleteAll'>): ReactElement {
  const { data: counts } = useRecordCounts();
  const deleteAll = useDeleteAll();
  const lastBackup = formatLastBackup(useSettings().lastBackupAt, useToday());
  const [typedText, setTypedText] = useState('');
  const records = (counts && formatRecordCounts(counts)) ?? 'all records';
  return (
    <>
      <ScreenHeader title="Delete all data" exit="back" />
      <ScrollContent>
        <IntroCard
          title="This can’t be undone"
          message={`It removes ${records} from this phone, with your dates, drafts and settings. Files that you saved elsewhere stay.`}
        />
        <RowCard>
          <ListRow
            icon="shield-check-outline"
            title="Save a backup first"
            subtitle={lastBackup}
            onPress={() => navigation.navigate('FullBackup', { isSaveOnly: true })}
          />
        </RowCard>
        <Card>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FieldError
            message={
              deleteAll.isError
                ? 'Nothing was deleted. Check that your phone has free space, then try again.'
                : null
            }
          />
          <Button
            label="Delete everything"
            variant="danger"
            icon="trash-can-outline"
            isDisabled={typedText.trim() !== CONFIRMATION_WORD}
            isBusy={deleteAll.isPending}
            onPress={() => deleteAll.mutate()}
          />
        </Card>
      </ScrollContent>
    </>
  );
}
