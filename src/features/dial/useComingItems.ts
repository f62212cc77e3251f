import { comingItems } from '@/domain/restOfDay';
import type { PlanItem } from '@/domain/rows';
import { useClock } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';

export function useComingItems(): PlanItem[] {
  const records = useRecords((all) => all);
  return useClock((now, { zone }) => comingItems(records, now, zone));
}
