import { createStore } from 'zustand/vanilla';
import type { Words } from '@/i18n/phrase';
import { t } from '@/i18n/strings';
import type { Undo } from './commit';

export interface ToastMessage {
  readonly text: Words;
  readonly action?: { readonly label: string; readonly run: () => void };
}

export const toastStore = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));

export const showToast = (message: ToastMessage): void => toastStore.setState({ message });

export const hideToast = (): void => toastStore.setState({ message: null });

export function offerUndo(text: Words, undo: Undo): void {
  function run(): void {
    if (!undo()) showToast({ text: t('common.notUndone') });
  }
  showToast({ text, action: { label: t('common.undo'), run } });
}
