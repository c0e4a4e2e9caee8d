import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { RowCard } from '@/src/components/cards/RowCard';
import { CheckRow } from '@/src/components/fields/CheckRow';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';

interface BookExclusionFieldProps {
  form: DiaryFormHandle;
}

export function BookExclusionField({ form }: BookExclusionFieldProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'isExcludedFromBook' });
  return (
    <RowCard>
      <CheckRow
        title={t`Leave out of the book`}
        subtitle={t`It stays in your diary and your full backup.`}
        isChecked={field.value === 1}
        onChange={(isChecked) => field.onChange(isChecked ? 1 : 0)}
      />
    </RowCard>
  );
}
