import { create } from 'zustand';

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  toastHeight: number;
  /** Heights above the bottom of the window, or of the keyboard, that a toast must not cover. */
  clearances: readonly { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  toastHeight: 0,
  clearances: [],
}));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: Toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function setToastHeight(toastHeight: number) {
  useToastStore.setState({ toastHeight });
}

/** Returns the function that removes the clearance. */
export function addToastClearance(height: number) {
  const clearance = { height };
  useToastStore.setState(({ clearances }) => ({ clearances: [...clearances, clearance] }));
  return () =>
    useToastStore.setState(({ clearances }) => ({
      clearances: clearances.filter(other => other !== clearance),
    }));
}
