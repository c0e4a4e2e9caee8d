import { t } from '@lingui/core/macro';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from './FormTextField';

type FormNoteFieldProps<Values extends FieldValues, Output> = Pick<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'control' | 'name' | 'characterLimit'
>;

/** The short, optional note of a measurement. */
export function FormNoteField<Values extends FieldValues, Output>(
  props: FormNoteFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField {...props} label={t`Note (optional)`} multiline style={styles.note} />;
}

const styles = StyleSheet.create({
  note: { minHeight: 64 },
});
