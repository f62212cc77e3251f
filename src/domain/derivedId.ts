import { parse, v5 } from 'uuid';

/** Part of every derived id that has been stored, so it never changes. */
const NAMESPACE = parse('6f1c7a52-3b0e-4d8a-9c41-5e2d8b7f0a63');

/** The id of a row that two devices could both make, from what it is, so that they make one row. */
export const derivedId = (...facts: readonly (string | number)[]): string =>
  v5(JSON.stringify(facts), NAMESPACE);
