import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/src/components/layout/Row';
import { AppText } from '@/src/components/text/AppText';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';

const MULTILINE_HEIGHT = 120;

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter near the limit. Text over the limit is kept, and the form's schema reports it. */
  characterLimit?: number;
  /** A unit after the input, such as "kg". */
  suffix?: string;
}

export function TextField({
  label,
  error,
  characterLimit,
  suffix,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  return (
    <View style={styles.field}>
      <Row style={styles.labelRow}>
        <AppText variant="captionLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && <CharacterCounter text={inputProps.value} limit={characterLimit} />}
      </Row>
      <View style={[styles.box, { borderColor: error ? colors.danger : validBorderColor }]}>
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && { minHeight: MULTILINE_HEIGHT * fontScale }, style]}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="label" color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.thumbnail },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  suffix: { paddingRight: SPACING.md },
});
