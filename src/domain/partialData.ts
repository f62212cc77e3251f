import { DAY, enclosing, type Instant, type Span } from '@/core/time';
import type { Row } from './rows';
import { changedData, NO_DATA, type SpanData, type UserData } from './userData';

/** Rules look past a span's edge, as for the record that kept an item at midnight. */
const MARGIN_MS = DAY;

/** Yesterday to tomorrow, with the margin, in any zone. The launch loads this. */
export const daysAround = (now: Instant): Span => ({ start: now - 2 * DAY, end: now + 2 * DAY });

/** Whether an answer about `asked` depends on rows that lie in `stored`. */
export const dependsOn = (asked: Span, stored: Span): boolean =>
  stored.start < asked.end + MARGIN_MS && stored.end > asked.start - MARGIN_MS;

/**
 * What has been loaded so far. The categories, the settings and the running session are always
 * there. Records and plan items are given only as a whole answer, and are undefined while loading.
 */
export interface PartialData extends Pick<UserData, 'categories' | 'settings'> {
  readonly sessions: Omit<UserData['sessions'], 'finished'>;
  readonly all: UserData | undefined;
  during(span: Span): SpanData | undefined;
  /** `removed` holds the very objects that `added` replaces. */
  changed(removed: readonly Row[], added: readonly Row[]): PartialData;
  /** `unloaded` is where the rows that are still to come lie. */
  withLoaded(rows: readonly Row[], unloaded: readonly Span[]): PartialData;
}

interface Stage {
  readonly data: UserData;
  readonly unloaded: readonly Span[];
}

/** Ten years are hundreds of chunks. No answer fits between two that lie within a margin. */
function joined(spans: readonly Span[]): Span[] {
  const runs: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start || 0)) {
    const last = runs.at(-1);
    if (last && dependsOn(span, last)) runs[runs.length - 1] = enclosing(last, span);
    else runs.push(span);
  }
  return runs;
}

/**
 * `earlier` holds the stages of loading since the last change. A span keeps the answer of the first
 * one that had it, so loading other years redraws nothing.
 */
function partialData(latest: Stage, earlier: readonly Stage[] = []): PartialData {
  const { data, unloaded } = latest;
  const stages = [...earlier, latest];
  return {
    categories: data.categories,
    settings: data.settings,
    sessions: data.sessions,
    all: unloaded.length === 0 ? data : undefined,
    during: (span) =>
      stages.find((stage) => !stage.unloaded.some((stored) => dependsOn(span, stored)))?.data,
    changed: (removed, added) => partialData({ data: changedData(data, removed, added), unloaded }),
    withLoaded: (rows, rest) =>
      partialData({ data: changedData(data, [], rows), unloaded: joined(rest) }, stages),
  };
}

export const nothingLoaded = (unloaded: readonly Span[]): PartialData =>
  partialData({ data: NO_DATA, unloaded: joined(unloaded) });
