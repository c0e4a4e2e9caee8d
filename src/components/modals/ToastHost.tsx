import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { hideToast, useToastStore } from '@/src/shared/stores/toastStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
const TAB_BAR_CLEARANCE = 76;

/** Draws the toast of `showToast`, above the tab bar and the keyboard. */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const bottom = insets.bottom + TAB_BAR_CLEARANCE;
  return (
    <KeyboardStickyView offset={{ opened: bottom - SPACING.sm }} style={[styles.position, { bottom }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: colors.toast }]}>
        <AppText variant="captionLabel" color="onToast" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableView
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="labelBold" color="onToast">
              {action.label}
            </AppText>
          </PressableView>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  message: { flex: 1, padding: SPACING.lg },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
