import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import type { RunningSession } from '@/domain/rows';
import { usePlanWords } from '@/hooks/usePlanWords';

interface NextPhaseButtonProps {
  readonly session: RunningSession;
  readonly onPress: () => void;
}

/** "Start Rest 5 m", if the session names what follows it. */
export function NextPhaseButton({ session, onPress }: NextPhaseButtonProps): ReactNode {
  const words = usePlanWords('then.start', session.followedBy);
  if (!words) return null;
  return (
    <Button isCompact icon="play" label={words.shown} aria-label={words.spoken} onPress={onPress} />
  );
}
