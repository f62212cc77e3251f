import { useEffect, type ReactNode } from 'react';
import { create, useStore } from 'zustand';
import { questionStore } from '@/state/questionStore';
import { Dialog } from './Dialog';

const useOpenSheetCount = create(() => 0);

/**
 * Shows the open question. iOS presents a modal over another only from inside it, so while a
 * sheet is open its outlet takes over from the root's.
 */
export function DialogOutlet({ isInSheet = false }: { readonly isInSheet?: boolean }): ReactNode {
  const question = useStore(questionStore, (state) => state.question);
  const isSheetOpen = useOpenSheetCount((count) => count > 0);

  useEffect(() => {
    if (!isInSheet) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isInSheet]);

  return question && isInSheet === isSheetOpen && <Dialog {...question} />;
}
