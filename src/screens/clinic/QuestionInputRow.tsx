import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '@/src/components/buttons/playSelectionHaptic';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppTextInput } from '@/src/components/fields/AppTextInput';
import { FieldError } from '@/src/components/fields/FieldError';
import { Icon } from '@/src/components/text/Icon';
import type { AppointmentInput, AppointmentValues } from '@/src/shared/appointments/appointmentForm';
import { MIN_TOUCH_SIZE } from '@/src/shared/theme/metrics';

interface QuestionInputRowProps {
  control: Control<AppointmentInput, unknown, AppointmentValues>;
  index: number;
  /** Called on the return key. */
  onSubmit: () => void;
  onRemove: () => void;
}

export function QuestionInputRow({
  control,
  index,
  onSubmit,
  onRemove,
}: QuestionInputRowProps): ReactElement {
  const {
    field: { ref, value: text, onChange: setText },
    fieldState: { error },
  } = useController({ control, name: `questions.${index}.text` });
  const { value: isAsked, onChange: setIsAsked } = useController({
    control,
    name: `questions.${index}.isAsked`,
  }).field;
  const number = index + 1;
  return (
    <View>
      <View style={styles.row}>
        <PressableView
          role="checkbox"
          aria-checked={isAsked}
          aria-label={t`Question ${number} is asked`}
          disabled={text.trim() === ''}
          onPress={() => {
            playSelectionHaptic();
            setIsAsked(!isAsked);
          }}
          style={styles.button}
        >
          <Icon
            name={isAsked ? 'check-circle' : 'checkbox-blank-circle-outline'}
            color={isAsked ? 'accent' : 'textSecondary'}
          />
        </PressableView>
        <AppTextInput
          ref={ref}
          aria-label={t`Question ${number}`}
          placeholder={t`What would you like to ask?`}
          value={text}
          onChangeText={setText}
          multiline
          scrollEnabled={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <PressableView aria-label={t`Remove question ${number}`} onPress={onRemove} style={styles.button}>
          <Icon name="close" size={20} color="textSecondary" />
        </PressableView>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons, and not their touch areas, with the card's text.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    paddingTop: 14,
    paddingBottom: 14,
  },
});
