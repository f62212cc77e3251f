import { useShallow } from 'zustand/react/shallow';
import type { Stint } from '@/domain/plan/planKeeping';
import { intrusionOf, type Intrusion } from '@/domain/plan/restOfDay';
import type { Records } from '@/domain/records';
import { useRecords } from './useRecords';

export const useIntrusion = (stint: Stint): Intrusion | null =>
  useRecords(useShallow((records: Records) => intrusionOf(records, stint)));
