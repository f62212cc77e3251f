import { setImmediate } from 'node:timers/promises';

/** Resolves once every promise that can settle without a timer has done so, under fake timers too. */
export const settled = () => setImmediate();
