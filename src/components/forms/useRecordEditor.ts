import { zodResolver } from '@hookform/resolvers/zod';
import { notifyManager, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import type { SaveFooter } from '@/src/components/fields/SaveFooter';
import type { RecordRow } from '@/src/shared/database/RecordType';
import type { RowFields } from '@/src/shared/database/versionedRows';
import { useDiscardGuard } from '@/src/shared/hooks/useDiscardGuard';

interface RecordEditorOptions<Row, Input extends FieldValues, Output> {
  /** The record to edit. Undefined adds one. */
  storedRow: Row | undefined;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** `onChange` shows an error while the user types. */
  mode?: 'onChange' | 'onSubmit';
  buildFields: (values: Output, id: string) => RowFields<Row>;
  saveMutation: UseMutationResult<void, Error, RowFields<Row>>;
  deleteMutation: UseMutationResult<void, Error, Row>;
  /** Runs before a save, which it cancels by resolving to false. */
  confirmSave?: (fields: RowFields<Row>) => Promise<boolean>;
  onSaved?: (fields: RowFields<Row>) => void;
  onInvalid?: (errors: FieldErrors<Input>) => void;
}

interface RecordEditor<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  footerProps: ComponentProps<typeof SaveFooter>;
  /** Null for a new record. */
  deleteButtonProps: { isBusy: boolean; onPress: () => void } | null;
  /** Saves and keeps the screen open for a new record, whose values `onNextRecord` sets. */
  saveAndContinue: (onNextRecord: (savedValues: Output) => void) => void;
}

/** The form of one record. It saves or deletes and then closes the screen, and asks before changes are discarded. */
export function useRecordEditor<Row extends RecordRow, Input extends FieldValues, Output>(
  options: RecordEditorOptions<Row, Input, Output>,
): RecordEditor<Input, Output> {
  const {
    storedRow,
    schema,
    defaultValues,
    mode,
    buildFields,
    saveMutation,
    deleteMutation,
    confirmSave,
    onSaved,
    onInvalid,
  } = options;
  // `useMutation` returns a new object on every render, but the same functions.
  const { mutate: saveRow } = saveMutation;
  // A second tap on Save must update the row of the first.
  const [id, setId] = useState(() => storedRow?.id ?? createUuid());
  const form = useForm<Input, unknown, Output>({ mode, resolver: zodResolver(schema), defaultValues });
  const closeScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function submitForm(onFinished: (savedValues: Output) => void): void {
    async function saveValues(values: Output): Promise<void> {
      const fields = buildFields(values, id);
      if (confirmSave && !(await confirmSave(fields))) return;
      saveRow(fields, {
        onSuccess() {
          onSaved?.(fields);
          onFinished(values);
        },
      });
    }
    void form.handleSubmit(saveValues, onInvalid)();
  }

  return {
    form,
    footerProps: {
      // The queries notify first, so the screen behind is uncovered with the record already in it.
      onSave: () => submitForm(() => notifyManager.schedule(closeScreen)),
      isBusy: saveMutation.isPending,
      saveError: saveMutation.error,
      deleteError: deleteMutation.error,
    },
    deleteButtonProps: storedRow
      ? {
          isBusy: deleteMutation.isPending,
          onPress: () => deleteMutation.mutate(storedRow, { onSuccess: closeScreen }),
        }
      : null,
    saveAndContinue: (onNextRecord) =>
      submitForm((savedValues) => {
        setId(createUuid());
        onNextRecord(savedValues);
      }),
  };
}
