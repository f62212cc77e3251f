import { fromIso } from '@/core/time';
import type { LiveRow, Session } from '../rows';
import { isLongEnough } from '../sessions/session';
import { stampOf, type Stamps } from '../stamps';
import { isRecord } from '../userData';

export const START = 'actualStart';
export const END = 'state';

/** Lowest first. */
const ENDINGS = ['none', 'app', 'discard', 'stop', 'hand'] as const;
type Ending = (typeof ENDINGS)[number];

const USUAL_ENDING = { running: 'none', discarded: 'discard', finished: 'hand' } as const;

const endingOf = (session: Session, stamps: Stamps): Ending =>
  stamps.end ?? USUAL_ENDING[session.state];

export function endBeats(a: Session, ofA: Stamps, b: Session, ofB: Stamps): boolean {
  const ending = endingOf(a, ofA);
  const laterBy = stampOf(ofA, END) - stampOf(ofB, END);
  return (
    ((ofA.reopened ?? 0) - (ofB.reopened ?? 0) ||
      ENDINGS.indexOf(ending) - ENDINGS.indexOf(endingOf(b, ofB)) ||
      (ending === 'stop' ? -laterBy : laterBy)) > 0
  );
}

/** One version's start with another's finish can make such a record. */
export const isTooShort = (row: LiveRow): boolean =>
  isRecord(row) && !isLongEnough(row, fromIso(row.actualEnd));
