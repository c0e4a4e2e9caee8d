import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from '@/src/shared/hooks/useGuardedPress';
import { useTheme } from '@/src/shared/theme/useTheme';

interface BackdropProps {
  onPress: () => void;
}

/** Hidden from screen readers, which use the modal's own close control. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
