import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'warning' | 'error';
  /** One follow-up, such as Undo. Pressing it also dismisses the toast. */
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: (Toast & { id: number }) | null }>(() => ({
  toast: null,
}));

let lastToastId = 0;

/** Shows `toast` in place of the current one. */
export function pushToast(toast: Toast): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...toast, id: lastToastId } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
