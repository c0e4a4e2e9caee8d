import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/src/components/buttons/Button';
import { Chip } from '@/src/components/buttons/Chip';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { Row } from '@/src/components/layout/Row';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { RecordDateField } from '@/src/components/pregnancy/RecordDateField';
import { Footnote } from '@/src/components/text/Footnote';
import type { IsoDate } from '@/src/shared/dates/calendarDate';
import { createSavedDateSchema, MAX_SAVED_DATE_TITLE_LENGTH } from '@/src/shared/keyDates/savedDateForm';
import type { SavedDate } from '@/src/shared/keyDates/savedDateRecord';
import { useDeleteSavedDate, useUpsertSavedDate } from '@/src/shared/keyDates/useSavedDates';
import { getAppointmentDateRange } from '@/src/shared/pregnancy/gestation';
import { usePregnancy, usePregnancyPolicy } from '@/src/shared/pregnancy/usePregnancy';

const SUGGESTED_TITLES = [msg`Last day at work`, msg`Birth class`, msg`Trip`, msg`Tell the family`];

interface SavedDateFormProps {
  /** The saved date to edit, read once at mount. Undefined adds one on `defaultDate`. */
  initialSavedDate: SavedDate | undefined;
  defaultDate: IsoDate | null;
}

export function SavedDateForm({ initialSavedDate, defaultDate }: SavedDateFormProps): ReactElement {
  const { id: pregnancyId, dueDate } = usePregnancy();
  const { isCountdownVisible } = usePregnancyPolicy();
  const [storedRow] = useState(initialSavedDate);
  const range = getAppointmentDateRange(dueDate);
  const initialDate = storedRow?.date ?? defaultDate;
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createSavedDateSchema(range, initialDate),
    defaultValues: { date: initialDate, title: storedRow?.title ?? '' },
    buildFields: (values, id) => ({ ...values, id, pregnancyId }),
    saveMutation: useUpsertSavedDate(),
    deleteMutation: useDeleteSavedDate(),
  });
  const { control } = form;
  const date = useController({ control, name: 'date' });
  const title = useController({ control, name: 'title' });

  return (
    <>
      <ScreenHeader title={storedRow ? t`Your date` : t`Save a date`} exit="close" />
      <ScrollContent>
        <Card>
          <RecordDateField
            range={range}
            value={date.field.value}
            onChange={date.field.onChange}
            error={date.fieldState.error?.message}
          />
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t`Name`}
            placeholder={t`What happens on this day?`}
            characterLimit={MAX_SAVED_DATE_TITLE_LENGTH}
          />
          {isCountdownVisible && title.field.value === '' && (
            <Row>
              {SUGGESTED_TITLES.map((message) => (
                <Chip key={message.id} label={t(message)} onPress={() => title.field.onChange(t(message))} />
              ))}
            </Row>
          )}
        </Card>
        <Footnote text={t`It shows on your calendar and in Key dates.`} />
        {deleteButtonProps && <Button label={t`Delete date`} variant="dangerText" {...deleteButtonProps} />}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
