import { sum } from '@/core/numbers';
import { overlapOf, type Span } from '@/core/time';
import type { FinishedSession } from './rows';
import { actualSpan } from './session';
import type { Timeline } from './timeline';

/** The recorded time within a span. A session that crosses its edge counts in part. */
export const actualMsDuring = (finished: Timeline<FinishedSession>, span: Span): number =>
  sum(finished.within(span).map((session) => overlapOf(actualSpan(session), span)));
