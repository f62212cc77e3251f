import { useShallow } from 'zustand/react/shallow';
import type { ActivitySpan } from '@/domain/plan/planKeeping';
import { intrusionOf, type Intrusion } from '@/domain/plan/restOfDay';
import type { UserData } from '@/domain/userData';
import { useData } from './useData';

export const useIntrusion = (activity: ActivitySpan): Intrusion | null =>
  useData(useShallow((data: UserData) => intrusionOf(data, activity)));
