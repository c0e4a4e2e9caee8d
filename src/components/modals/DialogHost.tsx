import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { AppText } from '@/src/components/text/AppText';
import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { closeDialog, useDialogStore } from '@/src/shared/stores/dialogStore';
import { SPACING } from '@/src/shared/theme/metrics';
import { DialogFrame } from './DialogFrame';

/** Draws the dialog of `showDialog`. It is not a native modal, so system UI can open as soon as it closes. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  useAnnouncement(dialog?.title);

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
      <Button label={dialog.cancelLabel ?? 'Cancel'} variant="text" onPress={() => closeDialog(null)} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
});
