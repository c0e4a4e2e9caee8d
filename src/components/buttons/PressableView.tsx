import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useGuardedPress } from '@/src/shared/hooks/useGuardedPress';

interface PressableViewProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and visible pressed and disabled states. */
export function PressableView({
  onPress,
  style,
  disabled,
  ...pressableProps
}: PressableViewProps): ReactElement {
  const handlePress = useGuardedPress(onPress);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
