import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField } from '@/src/components/fields/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof TextField>,
  'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
