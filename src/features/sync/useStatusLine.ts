import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { syncStatusText } from './statusText';
import { useSyncLink, useSyncStatus } from './useSync';

export function useStatusLine(): { text: string; needsAttention: boolean } {
  const link = useSyncLink((state) => state);
  const status = useSyncStatus((state) => state);
  return {
    text: syncStatusText(link, status, useThisMinute(), useLocalClock()),
    needsAttention: link.syncEnabled && status.problem !== null && !status.progress,
  };
}
