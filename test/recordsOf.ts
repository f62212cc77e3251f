import { changedRecords, NO_RECORDS } from '@/domain/records';
import type { Row } from '@/domain/rows';

export const recordsOf = (...rows: Row[]) => changedRecords(NO_RECORDS, [], rows);
