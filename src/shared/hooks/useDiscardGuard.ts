import { t } from '@lingui/core/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { showDialog } from '@/src/shared/stores/dialogStore';

/**
 * Asks before the screen is removed while `hasChanges` is true, and calls `onDiscard` if the user agrees.
 * Returns a function that closes the screen without asking, for use after a save or a delete.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isBypassed = useRef(false);

  async function confirmRemoval(): Promise<boolean> {
    if (isBypassed.current) return true;
    const choice = await showDialog({
      title: t`Discard your changes?`,
      message: t`What you added here has not been saved.`,
      actions: [{ label: t`Discard`, value: 'discard', variant: 'danger' }],
      cancelLabel: t`Keep editing`,
    });
    if (choice === 'discard') onDiscard?.();
    return choice === 'discard';
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmRemoval().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    if (isBypassed.current) return;
    isBypassed.current = true;
    navigation.goBack();
  };
}
