import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { dropQuestion, questionStore } from '@/state/questionStore';
import { Backdrop } from './Backdrop';
import { Dialog } from './Dialog';
import { useOpenSheetCount } from './Sheet';

/** Shows the open question, unless a sheet is open and shows it itself. */
export function DialogOutlet(): ReactNode {
  const { question } = useStore(questionStore);
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  if (!question || isSheetOpen) return null;
  return (
    <Backdrop label={question.title} onDismiss={dropQuestion}>
      <Dialog {...question} />
    </Backdrop>
  );
}
