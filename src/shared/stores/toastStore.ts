import { create } from 'zustand';

export interface ToastOptions {
  action?: { label: string; onPress: () => void };
  /** Set it when the current screen is about to close. Any other toast disappears with its screen. */
  isForNextScreen?: boolean;
  /** Runs when the toast is dismissed or times out, but not when the user navigates away. */
  onDismiss?: () => void;
}

interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function dismissToast(): void {
  useToastStore.getState().toast?.onDismiss?.();
  useToastStore.setState({ toast: null });
}

/** Call it whenever another route gains focus. */
export function updateToastForNewRoute(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: toast?.isForNextScreen ? { ...toast, isForNextScreen: false } : null });
}
