import type { ActivitySpan } from '@/domain/plan/planKeeping';
import { intrusionOf, type Intrusion } from '@/domain/plan/restOfDay';
import { useDataNow } from './useDataNow';

export const useIntrusion = (activity: ActivitySpan): Intrusion | null =>
  useDataNow((data, now) => intrusionOf(data, activity, now), activity) ?? null;
