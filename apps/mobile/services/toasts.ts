import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
}

export const toastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message in place of any that is showing. */
export const showToast = (message: string, options?: Omit<Toast, 'message'>) =>
  toastStore.setState({ toast: { message, ...options } });

export const hideToast = () => toastStore.setState({ toast: null });
