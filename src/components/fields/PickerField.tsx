import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon, type IconName } from '@/src/components/text/Icon';
import { joinLabels } from '@/src/shared/i18n/textFormat';
import { MIN_TOUCH_SIZE, SPACING } from '@/src/shared/theme/metrics';

interface PickerFieldProps {
  label: string;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  /** Shown before the icon. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A labeled value that opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  accessory,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <PressableView
      aria-label={joinLabels(label, valueText ?? placeholder)}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={styles.field}
    >
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="captionLabel" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="heading" color={valueText === null ? 'accent' : 'textPrimary'}>
            {valueText ?? placeholder}
          </AppText>
        </View>
        {accessory}
      </View>
      <Icon name={icon} />
    </PressableView>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});
