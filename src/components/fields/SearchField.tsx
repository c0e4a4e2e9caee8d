import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/src/components/text/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { AppTextInput } from './AppTextInput';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Takes the focus when it mounts. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { borderColor: colors.outline }]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <AppTextInput
        autoFocus
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
