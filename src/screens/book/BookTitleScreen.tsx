import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Card } from '@/src/components/cards/Card';
import { SaveFooter } from '@/src/components/fields/SaveFooter';
import { FormTextField } from '@/src/components/forms/FormTextField';
import { ScreenHeader } from '@/src/components/headers/ScreenHeader';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { QueryFallback } from '@/src/components/status/QueryFallback';
import { Footnote } from '@/src/components/text/Footnote';
import { formatDefaultTitle } from '@/src/shared/book/bookText';
import { useBook, useUpdateBookDesign, type OpenBook } from '@/src/shared/book/useBook';
import {
  createBookTitleSchema,
  MAX_BOOK_TITLE_LENGTH,
  MAX_DEDICATION_LENGTH,
} from '@/src/shared/bookDesign/bookDesignForm';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';
import { SmallCover } from './SmallCover';

function BookTitleForm({ openBook: { book, records, coverPhoto } }: { openBook: OpenBook }): ReactElement {
  const { title, dedication } = records.design;
  const defaultTitle = formatDefaultTitle(records);
  const saveMutation = useUpdateBookDesign();
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(createBookTitleSchema()),
    defaultValues: { title, dedication },
  });
  const typedTitle = useWatch({ control, name: 'title' }).trim();
  const closeScreen = useDiscardGuard(useFormState({ control }).isDirty);
  const submitForm = handleSubmit((values) => saveMutation.mutate(values, { onSuccess: closeScreen }));

  return (
    <>
      <ScrollContent>
        <SmallCover book={{ ...book, title: typedTitle || defaultTitle }} photo={coverPhoto} />
        <Card>
          <FormTextField
            control={control}
            name="title"
            label={t`Title`}
            placeholder={defaultTitle}
            autoCapitalize="words"
            characterLimit={MAX_BOOK_TITLE_LENGTH}
          />
          <FormTextField
            control={control}
            name="dedication"
            label={t`Dedication (optional)`}
            multiline
            characterLimit={MAX_DEDICATION_LENGTH}
          />
        </Card>
        <Footnote text={t`The dedication gets a page of its own, after the title.`} />
      </ScrollContent>
      <SaveFooter
        onSave={() => void submitForm()}
        isBusy={saveMutation.isPending}
        saveError={saveMutation.error}
      />
    </>
  );
}

export function BookTitleScreen(): ReactElement {
  const bookQuery = useBook();
  return (
    <>
      <ScreenHeader title={t`Title and dedication`} exit="back" />
      {bookQuery.data ? <BookTitleForm openBook={bookQuery.data} /> : <QueryFallback query={bookQuery} />}
    </>
  );
}
