import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/text/AppText';
import { capitalizeText } from '@/src/shared/i18n/textFormat';
import type { MeasureInput } from '@/src/shared/measures/measureInput';
import type { Measure } from '@/src/shared/measures/measures';
import { formatUnitName } from '@/src/shared/measures/measureText';
import { SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

/** The width that "12.5 oz" needs at the normal text size. The two inputs stack where both do not fit. */
const MIN_INPUT_WIDTH = 120;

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
  const inputStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INPUT_WIDTH * useTheme().fontScale };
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
        <View style={inputStyle}>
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
        <View style={inputStyle}>
          <TextField {...amountProps} label={capitalizeText(unitName)} />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
