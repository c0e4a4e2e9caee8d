import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PressableView } from '@/src/components/buttons/PressableView';
import { AppText } from '@/src/components/text/AppText';
import { Icon } from '@/src/components/text/Icon';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { dismissToast, useToastStore } from '@/src/shared/stores/toastStore';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/src/shared/theme/metrics';
import { useTheme } from '@/src/shared/theme/useTheme';

const DURATION_MS = 6000;
const DURATION_WITH_ACTION_MS = 10_000;

interface ToastHostProps {
  /** The safe area below the toast. It is 0 above the tab bar. */
  bottomInset: number;
}

/** Draws the toast of `showToast`. It takes its own space below the screen's content, so it covers nothing. */
export function ToastHost({ bottomInset }: ToastHostProps): ReactElement | null {
  const { colors, isLargeText } = useTheme();
  const toast = useToastStore((state) => state.toast);
  const message = toast?.message;
  const action = toast?.action;

  useAnnouncement(message);
  useEffect(() => {
    if (!toast) return;
    Keyboard.dismiss();
    const timeout = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.area, { paddingBottom: bottomInset + SPACING.sm }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: colors.toast }]}>
        <AppText
          variant="captionLabel"
          color="onToast"
          maxScale={1.5}
          style={[styles.message, isLargeText && action && styles.fullWidthMessage]}
        >
          {message}
        </AppText>
        {action && (
          <PressableView
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.button}
          >
            <AppText variant="labelBold" color="onToast" maxScale={1.5}>
              {action.label}
            </AppText>
          </PressableView>
        )}
        <PressableView aria-label={t`Dismiss`} onPress={dismissToast} style={styles.button}>
          <Icon name="close" size={20} color="onToast" />
        </PressableView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  message: { flexGrow: 1, flexBasis: 0, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  fullWidthMessage: { flexBasis: '100%' },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
