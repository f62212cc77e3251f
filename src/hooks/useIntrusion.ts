import { useShallow } from 'zustand/react/shallow';
import type { Stint } from '@/domain/planKeeping';
import type { Records } from '@/domain/records';
import { intrusionOf, type Intrusion } from '@/domain/restOfDay';
import { useRecords } from './useRecords';

export const useIntrusion = (stint: Stint): Intrusion | null =>
  useRecords(useShallow((records: Records) => intrusionOf(records, stint)));
