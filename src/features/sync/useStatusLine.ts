import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { statusWords, type StatusWords } from './statusText';
import { useSyncLink, useSyncStatus } from './useSync';

export function useStatusLine(): StatusWords & { readonly needsAttention: boolean } {
  const link = useSyncLink((state) => state);
  const status = useSyncStatus((state) => state);
  return {
    ...statusWords(link, status, useThisMinute(), useLocalClock()),
    needsAttention: link.syncEnabled && status.problem !== null && !status.progress,
  };
}
