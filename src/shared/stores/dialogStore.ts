import { create } from 'zustand';

interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  actions: { label: string; value: Value; variant?: 'primary' | 'secondary' | 'danger' }[];
  cancelLabel?: string;
}

interface OpenDialog extends DialogOptions<string> {
  resolve: (actionIndex: number | null) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the chosen action's `value`, or to null on cancel. */
export async function showDialog<Value extends string>(options: DialogOptions<Value>): Promise<Value | null> {
  closeDialog(null);
  const actionIndex = await new Promise<number | null>((resolve) => {
    useDialogStore.setState({ dialog: { ...options, resolve } });
  });
  return options.actions.find((_action, index) => index === actionIndex)?.value ?? null;
}

export function closeDialog(actionIndex: number | null): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(actionIndex);
}
