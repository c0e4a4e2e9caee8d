import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/src/components/text/AppText';
import { RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';
import { Backdrop } from './Backdrop';

interface DialogFrameProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A titled panel over a backdrop. It sits at the bottom, within reach of a thumb. */
export function DialogFrame({ title, onDismiss, children }: DialogFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[
        styles.overlay,
        { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm },
      ]}
    >
      <Backdrop onPress={onDismiss} />
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  panel: { flexGrow: 0, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl },
});
