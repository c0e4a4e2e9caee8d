import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/src/shared/theme/metrics';

/** Room below the caret for a field's error and `SaveFooter`. */
const KEYBOARD_OFFSET = 108;

interface ScrollContentProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Each new value other than null scrolls to the end, where fields have just appeared. */
  revealKey?: string | null;
}

/** The scrolling body of a screen. It keeps the caret above the keyboard and the end above the home bar. */
export function ScrollContent({ children, style, revealKey = null }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SPACING.lg + (hasTabBar ? 0 : insets.bottom);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (revealKey === null) return;
    // The new fields are laid out by the next frame.
    const frame = requestAnimationFrame(() => scrollView.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [revealKey]);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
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
