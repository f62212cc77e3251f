import { useShallow } from 'zustand/react/shallow';
import type { Records } from '@/domain/records';
import { intrusionOf, type Intrusion, type Stint } from '@/domain/restOfDay';
import { useRecords } from './useRecords';

export const useIntrusion = (stint: Stint): Intrusion | null =>
  useRecords(useShallow((records: Records) => intrusionOf(records, stint)));
