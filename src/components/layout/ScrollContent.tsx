import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/src/shared/theme/metrics';

/** Room below the caret for a field's error and `SaveFooter`. */
const KEYBOARD_OFFSET = 108;

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen. It keeps the caret above the keyboard and the end above the home bar. */
export function ScrollContent({ children, style }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.lg + (hasTabBar ? 0 : insets.bottom);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
