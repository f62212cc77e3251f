import { useState, type ReactNode } from 'react';
import type { RunningSession } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { runningSession } from '@/state/actions/timerActions';

export interface SessionSheetProps {
  readonly session: RunningSession;
  readonly onClose: () => void;
}

/** A sheet about the running session. It closes for good if sync ends or replaces the session. */
export function useSessionSheet(draw: (props: SessionSheetProps) => ReactNode): {
  open: () => void;
  sheet: ReactNode;
} {
  const app = useApp();
  const [openForId, setOpenForId] = useState<string>();
  const session = useData(({ sessions: { running } }) =>
    running?.id === openForId ? running : null,
  );
  const onClose = (): void => setOpenForId(undefined);
  if (openForId !== undefined && !session) onClose();
  return {
    open: () => setOpenForId(runningSession(app)?.id),
    sheet: session && draw({ session, onClose }),
  };
}
