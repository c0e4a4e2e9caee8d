import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogHost } from '@/src/components/modals/DialogHost';
import { ToastHost } from '@/src/components/modals/ToastHost';
import { useDialogStore } from '@/src/shared/stores/dialogStore';

interface ScreenFrameProps {
  children: ReactNode;
}

/** Wraps each route. The focused one draws the toast and the dialog, since iOS draws a modal above the root view. */
export function ScreenFrame({ children }: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return (
    <>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isFocused && <ToastHost />}
      {isFocused && <DialogHost />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
