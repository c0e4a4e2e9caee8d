import { t } from '@lingui/core/macro';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { closeDialog, useDialogStore } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';
import { DialogFrame } from './DialogFrame';

function CurrentDialog(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  useAnnouncement(dialog?.title);
  // A dialog belongs to its screen, so leaving the screen cancels it.
  useEffect(() => () => closeDialog(null), []);

  useEffect(() => {
    if (!dialog) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog(null);
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <DialogFrame title={dialog.title} onDismiss={() => closeDialog(null)}>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {dialog.message}
      </AppText>
      {dialog.actions.map(({ label, variant }, index) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(index)} />
      ))}
      <Button label={dialog.cancelLabel ?? t`Cancel`} variant="text" onPress={() => closeDialog(null)} />
    </DialogFrame>
  );
}

interface DialogHostProps {
  /** At most one host is active. */
  isActive: boolean;
  children: ReactNode;
}

/** Draws the dialog of `showDialog` over `children`. It is no native modal, so system UI can open as it closes. */
export function DialogHost({ isActive, children }: DialogHostProps): ReactElement {
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);

  return (
    <>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isActive && <CurrentDialog />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  message: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
});
