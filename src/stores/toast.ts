import { create } from 'zustand';

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: Toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
