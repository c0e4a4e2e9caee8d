import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/buttons/Button';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { useRecordEditor } from '@/src/components/forms/useRecordEditor';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { Footnote } from '@/src/components/text/Footnote';
import {
  createClinicContactSchema,
  MAX_CLINIC_NAME_LENGTH,
} from '@/src/shared/clinicContact/clinicContactForm';
import type { ClinicContact } from '@/src/shared/clinicContact/clinicContactRecord';
import {
  useClinicContact,
  useDeleteClinicContact,
  useSaveClinicContact,
} from '@/src/shared/clinicContact/useClinicContact';
import { getSingletonId } from '@/src/shared/pregnancy/pregnancyRecord';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';

export function ClinicContactScreen(): ReactElement {
  const contact = useClinicContact();
  return (
    <>
      <ScreenHeader title={t`Your clinic`} exit="close" />
      {contact.data === undefined ? (
        <QueryFallback query={contact} />
      ) : (
        <ClinicContactForm initialContact={contact.data ?? undefined} />
      )}
    </>
  );
}

interface ClinicContactFormProps {
  /** Read once at mount. */
  initialContact: ClinicContact | undefined;
}

function ClinicContactForm({ initialContact }: ClinicContactFormProps): ReactElement {
  const { id: pregnancyId } = usePregnancy();
  const [storedRow] = useState(initialContact);
  const { form, footerProps, deleteButtonProps } = useRecordEditor({
    storedRow,
    schema: createClinicContactSchema(),
    defaultValues: storedRow ?? { name: '', phoneNumber: '' },
    buildFields: (values) => ({ ...values, id: getSingletonId(pregnancyId, 'clinic'), pregnancyId }),
    saveMutation: useSaveClinicContact(),
    deleteMutation: useDeleteClinicContact(),
  });
  return (
    <>
      <ScrollContent>
        <Card>
          <FormTextField control={form.control} name="phoneNumber" label={t`Phone number`} inputMode="tel" />
          <FormTextField
            control={form.control}
            name="name"
            label={t({ context: 'clinic', message: 'Name (optional)' })}
            characterLimit={MAX_CLINIC_NAME_LENGTH}
          />
        </Card>
        <Footnote text={t`Ask your clinic for the number that is answered day and night.`} />
        {deleteButtonProps && (
          <Button label={t`Remove the number`} variant="dangerText" {...deleteButtonProps} />
        )}
      </ScrollContent>
      <SaveFooter {...footerProps} />
    </>
  );
}
