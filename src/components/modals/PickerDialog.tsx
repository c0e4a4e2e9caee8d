import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { Button } from '@/src/components/buttons/Button';
import { DialogFrame } from './DialogFrame';

interface PickerDialogProps {
  title: string;
  onConfirm: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** Presents a picker that has no dialog of its own, such as the date picker of iOS. */
export function PickerDialog({ title, onConfirm, onDismiss, children }: PickerDialogProps): ReactElement {
  return (
    <Modal transparent aria-label={title} animationType="fade" onRequestClose={onDismiss}>
      <DialogFrame title={title} onDismiss={onDismiss}>
        {children}
        <Button label={t`Done`} onPress={onConfirm} />
        <Button label={t`Cancel`} variant="text" onPress={onDismiss} />
      </DialogFrame>
    </Modal>
  );
}
