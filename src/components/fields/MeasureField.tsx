import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import type { MeasureInput } from '@/src/shared/measures/measureInput';
import type { Measure } from '@/src/shared/measures/measures';
import { formatUnitName } from '@/src/shared/measures/measureText';
import { SPACING } from '@/src/shared/theme/metrics';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

interface MeasureFieldProps {
  label: string;
  measure: Measure;
  value: MeasureInput;
  onChange: (value: MeasureInput) => void;
  error?: string;
  autoFocus?: boolean;
}

/** A weight or a height. The decimal keypad has no letters or spaces, so "7 lb 8 oz" takes two inputs. */
export function MeasureField({
  label,
  measure,
  value,
  onChange,
  error,
  autoFocus,
}: MeasureFieldProps): ReactElement {
  const { unit, majorUnit } = measure;
  const unitName = formatUnitName(unit);
  const amountProps = {
    variant: 'title',
    inputMode: 'decimal',
    suffix: unit,
    value: value.amountText,
    onChangeText: (amountText: string) => onChange({ ...value, amountText }),
  } as const;

  if (!majorUnit) {
    return (
      <TextField
        {...amountProps}
        label={label}
        accessibilityHint={t`In ${unitName}`}
        error={error}
        autoFocus={autoFocus}
      />
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.inputs}>
        <View style={styles.input}>
          <TextField
            label={capitalizeText(formatUnitName(majorUnit.symbol))}
            variant="title"
            inputMode="numeric"
            suffix={majorUnit.symbol}
            value={value.majorText}
            onChangeText={(majorText) => onChange({ ...value, majorText })}
            autoFocus={autoFocus}
          />
        </View>
        <View style={styles.input}>
          <TextField {...amountProps} label={capitalizeText(unitName)} />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  inputs: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
