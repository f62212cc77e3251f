/** Milliseconds since the epoch. */
export type Instant = number;

/** A UTC time such as `2027-01-07T09:00:00.000Z`. All have one length, so they sort as text. */
export type IsoTime = string;

/** Includes its start and not its end, so spans that touch do not overlap. */
export interface Span {
  readonly start: Instant;
  readonly end: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: Instant): IsoTime => new Date(instant).toISOString();

export const fromIso = (time: IsoTime): Instant => Date.parse(time);

export const lengthOf = (span: Span): number => span.end - span.start;

/** The milliseconds that two spans share. */
export const overlapOf = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/** The part of a span that lies in another. It has no length, or less, if they share no time. */
export const partWithin = (span: Span, bounds: Span): Span => ({
  start: Math.max(span.start, bounds.start),
  end: Math.min(span.end, bounds.end),
});

/** The shortest span that holds both. */
export const enclosing = (a: Span, b: Span): Span => ({
  start: Math.min(a.start, b.start),
  end: Math.max(a.end, b.end),
});

export const floorToMinute = (ms: number): number => Math.floor(ms / MINUTE) * MINUTE;

export const ceilToMinute = (ms: number): number => Math.ceil(ms / MINUTE) * MINUTE;
