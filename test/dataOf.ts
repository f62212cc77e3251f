import type { Row } from '@/domain/rows';
import { changedData, NO_DATA } from '@/domain/userData';

export const dataOf = (...rows: Row[]) => changedData(NO_DATA, [], rows);
