import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { FieldError } from '@/src/components/fields/FieldError';
import { TextField } from '@/src/components/fields/TextField';
import {
  isCompleteSystolic,
  parsePressure,
  type PressureInput,
} from '@/src/shared/bloodPressure/bloodPressureForm';
import { SPACING } from '@/src/shared/theme/metrics';
import { PressureNotice } from './PressureNotice';

interface PressureFieldProps {
  value: PressureInput;
  onChange: (value: PressureInput) => void;
  error?: string;
  autoFocus: boolean;
}

/** The two numbers, and their advice as soon as both are typed. A complete top number moves the caret on. */
export function PressureField({ value, onChange, error, autoFocus }: PressureFieldProps): ReactElement {
  const diastolicInput = useRef<TextInput>(null);
  const result = parsePressure(value);
  const isSwapped = 'error' in result && result.error.code === 'swapped';

  function changeSystolic(systolic: string): void {
    onChange({ ...value, systolic });
    if (value.diastolic === '' && isCompleteSystolic(systolic)) diastolicInput.current?.focus();
  }

  return (
    <>
      <View style={styles.inputs}>
        <View style={styles.input}>
          <TextField
            label={t`Top (systolic)`}
            variant="title"
            inputMode="numeric"
            value={value.systolic}
            onChangeText={changeSystolic}
            autoFocus={autoFocus}
          />
        </View>
        <View style={styles.input}>
          <TextField
            ref={diastolicInput}
            label={t`Bottom (diastolic)`}
            variant="title"
            inputMode="numeric"
            value={value.diastolic}
            onChangeText={(diastolic) => onChange({ ...value, diastolic })}
          />
        </View>
      </View>
      <FieldError message={error} />
      {error && isSwapped && (
        <Button
          label={t`Swap the numbers`}
          icon="swap-horizontal"
          variant="secondary"
          isCompact
          onPress={() => onChange({ systolic: value.diastolic, diastolic: value.systolic })}
        />
      )}
      {'values' in result && <PressureNotice values={result.values} />}
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  input: { flex: 1 },
});
