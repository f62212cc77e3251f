import { snap } from '@/core/numbers';
import { remembering } from '@/core/remembering';
import { countCodePoints, shortened } from '@/core/text';
import { DAY, lengthOf, MINUTE, SECOND, type Instant, type Span } from '@/core/time';
import { nameKey, tidyName } from '../categories/category';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, SHORTEST_RECORD_MS } from '../limits';
import { EARLIEST_START } from '../sessions/editing/pickedTimes';
import type { Table } from './findTable';
import { statedLength, type SpanReader, type WrittenSpan } from './spans';
import type { Destination, KeptReason, LeftOutReason } from './tableReading';
import { cellAt, type TableRow } from './tableRows';

/** A category's name, however long. */
export interface Name {
  readonly text: string;
  /** Shared by namesakes. Empty if the row names no category, whatever the device's language. */
  readonly key: string;
  readonly remark?: KeptReason;
}

export interface Plan extends Span {
  /** Before any Extend. */
  readonly firstEnd?: Instant;
}

/** A row that would make a valid record. */
export interface Entry extends WrittenSpan {
  readonly line: number;
  readonly name: Name;
  readonly note: string;
  readonly plan?: Plan;
  readonly remarks: readonly KeptReason[];
}

/** Trackers that write no seconds round the times and the length apart. */
const ROUNDING = MINUTE;

function lengthInMinutes(cell: string): number | null {
  const minutes = Number(cell.replace(',', '.'));
  return minutes > 0 ? snap(minutes * MINUTE, SECOND) : null;
}

function whyNoRecord(span: Span, now: Instant): LeftOutReason | null {
  if (span.end < span.start) return 'backwards';
  if (span.end > now) return 'future';
  if (span.start < EARLIEST_START) return 'ancient';
  return lengthOf(span) < SHORTEST_RECORD_MS ? 'tooShort' : null;
}

export function entryReader(
  { layout, columns }: Table,
  readSpan: SpanReader,
  { now, fallbackName }: Destination,
): (row: TableRow) => Entry | LeftOutReason {
  const nameIn = remembering((cell: string): Name => {
    const written = layout.textOf(cell);
    const text = tidyName(layout.categoryOf?.(written) ?? written);
    const key = nameKey(text);
    if (!key) return { text: fallbackName, key, remark: 'noCategory' };
    return { text, key, remark: countCodePoints(text) > MAX_NAME_LENGTH ? 'longName' : undefined };
  });

  function planIn(row: TableRow): Plan | 'badPlan' | undefined {
    const cells = {
      start: cellAt(row, columns.plannedStart),
      end: cellAt(row, columns.plannedEnd),
    };
    if (!cells.start && !cells.end) return undefined;
    const span = readSpan(cells);
    if (typeof span === 'string' || lengthOf(span) < 0 || span.start < EARLIEST_START)
      return 'badPlan';
    const { start, end } = span;
    const firstEnd = start + (lengthInMinutes(cellAt(row, columns.firstEstimate)) ?? Infinity);
    // The minutes are written to two places, and the first release wrote no milliseconds.
    return end - firstEnd > 2 * SECOND ? { start, end, firstEnd } : { start, end };
  }

  return (row) => {
    const stated =
      statedLength(cellAt(row, columns.duration)) ?? lengthInMinutes(cellAt(row, columns.minutes));
    const cells = {
      start: cellAt(row, columns.start),
      end: cellAt(row, columns.end),
      startDate: cellAt(row, columns.startDate),
      endDate: cellAt(row, columns.endDate),
    };
    const span = readSpan(cells, stated);
    if (typeof span === 'string') return span;
    const reason = whyNoRecord(span, now);
    if (reason) return reason;

    const name = nameIn(cellAt(row, columns.category));
    const wholeNote = layout.textOf(cellAt(row, columns.note)).trim();
    const note = shortened(wholeNote, MAX_NOTE_LENGTH);
    const plan = planIn(row);
    const remarks: KeptReason[] = name.remark ? [name.remark] : [];
    if (note !== wholeNote) remarks.push('longNote');
    if (stated !== null && Math.abs(stated - lengthOf(span)) > ROUNDING)
      remarks.push('otherDuration');
    if (span.isAtClockChange) remarks.push('clockChange');
    if (span.mayLackPm) remarks.push('mayLackPm');
    if (lengthOf(span) > DAY) remarks.push('overADay');
    if (plan === 'badPlan') remarks.push(plan);
    const { start, end, writtenStart, writtenEnd } = span;
    return {
      line: row.line,
      start,
      end,
      writtenStart,
      writtenEnd,
      name,
      note,
      plan: plan === 'badPlan' ? undefined : plan,
      remarks,
    };
  };
}
