import { parse, v5 } from 'uuid';
import type { Day } from '@/core/days';

/** Part of every derived id that has been stored, so it never changes. */
const NAMESPACE = parse('6f1c7a52-3b0e-4d8a-9c41-5e2d8b7f0a63');

/** The id of a row that two devices could both make, from what it is, so that they make one row. */
export const derivedId = (...facts: readonly (string | number)[]): string =>
  v5(JSON.stringify(facts), NAMESPACE);

/** By its version digit. uuid's own `version` throws on some ids that a server may send. */
export const isDerivedId = (id: string): boolean => id[14] === '5';

/** The id with a day's digits as its last eight, so that a year of rows takes one hash and not 365. */
export const idOnDay = (id: string, day: Day): string => id.slice(0, -8) + day.replaceAll('-', '');
