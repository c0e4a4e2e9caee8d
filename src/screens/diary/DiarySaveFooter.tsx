import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';
import { formatFailure } from '@/src/shared/errors/formatFailure';

interface DiarySaveFooterProps extends ComponentProps<typeof SaveFooter> {
  form: DiaryFormHandle;
  draftError: Error | null;
}

/** Says beside Save why it refused, since the photos and the date can be off screen. An invalid input takes the focus. */
export function DiarySaveFooter({ form, draftError, ...footerProps }: DiarySaveFooterProps): ReactElement {
  const { errors } = useFormState({ control: form.control, name: ['date', 'photos'] });

  function formatProblem(): string | undefined {
    if (errors.photos) return errors.photos.message;
    if (errors.date) return t`This entry needs another date before it can be saved.`;
    if (draftError && !footerProps.saveError)
      return formatFailure(t`Your draft isn’t being kept.`, draftError);
  }

  return <SaveFooter problem={formatProblem()} {...footerProps} />;
}
