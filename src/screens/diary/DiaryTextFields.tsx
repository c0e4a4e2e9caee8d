import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/cards/Card';
import { AppTextInput, type AppTextInputProps } from '@/src/components/fields/AppTextInput';
import { CharacterCounter } from '@/src/components/fields/CharacterCounter';
import { FieldError } from '@/src/components/fields/FieldError';
import { Divider } from '@/src/components/layout/Divider';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/src/shared/diary/diaryForm';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';
import { sanitizeText } from '@/src/shared/i18n/textInput';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { WritingPrompt } from './WritingPrompt';

interface DiaryTextFieldsProps {
  form: DiaryFormHandle;
}

interface CountedInputProps extends DiaryTextFieldsProps, AppTextInputProps {
  name: 'title' | 'body';
  limit: number;
}

/** Subscribes to its own field, so a keystroke renders nothing else. Text over `limit` is kept and reported. */
function CountedInput({ form, name, limit, ...inputProps }: CountedInputProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name, rules: { deps: 'body' } });
  const { isNarrow } = useTheme();
  const isCounterInline = !inputProps.multiline && !isNarrow;
  return (
    <View style={styles.field}>
      <View style={isCounterInline && styles.inlineCounter}>
        <AppTextInput
          ref={ref}
          value={value}
          onChangeText={(text) => onChange(sanitizeText(text))}
          {...inputProps}
        />
        <CharacterCounter text={value} limit={limit} />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

/** The title and the text, as one page. */
export function DiaryTextFields({ form }: DiaryTextFieldsProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CountedInput
        form={form}
        name="title"
        limit={MAX_TITLE_LENGTH}
        aria-label={t`Title`}
        placeholder={t`Title (optional)`}
        variant="heading"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
        style={[styles.input, styles.title]}
      />
      <Divider />
      <CountedInput
        form={form}
        name="body"
        limit={MAX_BODY_LENGTH}
        aria-label={t`Text`}
        placeholder={t`What would you like to remember?`}
        multiline
        // The input grows and the screen scrolls, which is what keeps the caret above the keyboard.
        scrollEnabled={false}
        style={[styles.input, styles.body]}
      />
      <WritingPrompt form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  field: { gap: SPACING.xxs },
  input: { paddingHorizontal: 0, paddingVertical: SPACING.xs },
  inlineCounter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
  body: { minHeight: 88 },
});
