import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
