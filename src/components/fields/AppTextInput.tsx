import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getFontStyle, type TextVariant } from '@/src/components/text/typography';
import { useTheme } from '@/src/shared/theme/useTheme';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's font and colors. */
export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  const { lineHeight, ...font } = getFontStyle(variant, fontScale);
  // iOS draws a single-line input's text off-center when it has a line height.
  const multilineStyle = inputProps.multiline && ({ lineHeight, textAlignVertical: 'top' } as const);
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionColor={colors.decorative}
      style={[font, multilineStyle, { color: colors.textPrimary }, styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
