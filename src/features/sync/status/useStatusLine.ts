import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useSyncLink, useSyncStatus } from '../useSync';
import { statusWords, type StatusWords } from './statusText';

export function useStatusLine(): StatusWords & { readonly needsAttention: boolean } {
  const link = useSyncLink((state) => state);
  const status = useSyncStatus((state) => state);
  return {
    ...statusWords(link, status, useThisMinute(), useLocalClock()),
    needsAttention: link.syncEnabled && status.problem !== null && !status.progress,
  };
}
