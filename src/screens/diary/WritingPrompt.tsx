import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import type { DiaryFormHandle } from '@/src/shared/diary/useDiaryForm';
import { getWritingPrompt } from '@/src/shared/diary/writingPrompts';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { usePregnancy } from '@/src/shared/pregnancy/usePregnancy';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

interface WritingPromptProps {
  form: DiaryFormHandle;
}

/** While the entry has no words, suggests a question for its week. A press makes that the title. */
export function WritingPrompt({ form }: WritingPromptProps): ReactElement | null {
  const { colors, isLargeText } = useTheme();
  const pregnancy = usePregnancy();
  const [date, title, body] = useWatch({ control: form.control, name: ['date', 'title', 'body'] });
  const prompt = date !== null && title === '' && body === '' ? getWritingPrompt(pregnancy, date) : null;

  if (prompt === null) return null;
  const caption = t`An idea to start with`;
  return (
    <PressableView
      aria-label={joinLabels(caption, prompt)}
      onPress={() => {
        form.setValue('title', prompt);
        form.clearErrors('body');
        form.setFocus('body');
      }}
      style={[styles.prompt, { backgroundColor: colors.background }]}
    >
      {!isLargeText && <Icon name="feather" />}
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="label" color="accent">
          {prompt}
        </AppText>
      </View>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.thumbnail,
  },
  text: { flex: 1 },
});
