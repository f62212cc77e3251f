import { createStore } from 'zustand/vanilla';
import { t } from '@/i18n/strings';

export interface ToastMessage {
  readonly text: string;
  readonly action?: { readonly label: string; readonly run: () => void };
}

export const toastStore = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));

export const showToast = (message: ToastMessage): void => toastStore.setState({ message });

export const hideToast = (): void => toastStore.setState({ message: null });

export const offerUndo = (text: string, undo: () => void): void =>
  showToast({ text, action: { label: t('common.undo'), run: undo } });
