import { useState, type ReactNode } from 'react';
import type { RunningSession } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { runningSession } from '@/state/actions/timerActions';
import { WhileRunning } from './WhileRunning';

export interface SessionSheetProps {
  readonly session: RunningSession;
  readonly onClose: () => void;
}

/** A sheet about the running session. It closes if sync replaces the session under it. */
export function useSessionSheet(draw: (props: SessionSheetProps) => ReactNode): {
  open: () => void;
  sheet: ReactNode;
} {
  const app = useApp();
  const [openForId, setOpenForId] = useState<string>();
  const onClose = (): void => setOpenForId(undefined);
  return {
    open: () => setOpenForId(runningSession(app)?.id),
    sheet: openForId !== undefined && (
      <WhileRunning>
        {(session) => session.id === openForId && draw({ session, onClose })}
      </WhileRunning>
    ),
  };
}
