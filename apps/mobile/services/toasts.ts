import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void };
}

/** `lift` is the height of a bar that floats above the dock, which a toast must not cover. */
export const toastStore = create<{ toast: Toast | null; lift: number }>(() => ({ toast: null, lift: 0 }));

/** Shows a brief message in place of any that is showing. */
export const showToast = (message: string, options?: Omit<Toast, 'message'>) =>
  toastStore.setState({ toast: { message, ...options } });

export const hideToast = () => toastStore.setState({ toast: null });

export const liftToasts = (lift: number) => toastStore.setState({ lift });
