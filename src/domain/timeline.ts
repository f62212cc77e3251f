import { firstPassing } from '@/core/search';
import { compareText } from '@/core/text';
import { toIso, type IsoTime, type Span } from '@/core/time';

/** Where an item lies in time. Times are compared as the text that they are stored in. */
export interface TimeKeys<Item> {
  /** What the items are ordered by. */
  readonly start: (item: Item) => IsoTime;
  /** Without these two, an item is found by its start alone. */
  readonly earliest?: (item: Item) => IsoTime;
  readonly latest?: (item: Item) => IsoTime;
}

interface Bounds {
  /** No item up to each index has a later time. */
  readonly latestSoFar: readonly IsoTime[];
  /** No item from each index on has an earlier time. */
  readonly earliestToCome: readonly IsoTime[];
}

export interface SpanLookup<Item> {
  /** The items that touch the span, oldest first. */
  within(span: Span): Item[];
}

/** Some of a timeline's items, or all of them. */
export interface TimelinePart<Item> extends SpanLookup<Item> {
  readonly all: readonly Item[];
  countStartingBefore(time: IsoTime): number;
}

/** The list up to `cut`, and then `tail`. A slice before the `concat` would copy ten years twice. */
function withTail<Value>(list: readonly Value[], cut: number, tail: readonly Value[]): Value[] {
  const copy = list.concat(tail);
  tail.forEach((value, index) => (copy[cut + index] = value));
  copy.length = cut + tail.length;
  return copy;
}

/** An immutable list in time order that finds any span's items without reading the rest. */
export class Timeline<Item extends { readonly id: string }> implements TimelinePart<Item> {
  constructor(
    private readonly keys: TimeKeys<Item>,
    /** Oldest first, with ties going by id. */
    readonly all: readonly Item[] = [],
    private readonly bounds: Bounds = { latestSoFar: [], earliestToCome: [] },
  ) {}

  within(span: Span): Item[] {
    if (this.all.length === 0) return [];
    const [start, end] = [toIso(span.start), toIso(span.end)];
    const { earliest, latest } = this.keys;
    // What starts inside the span touches it, so only the items around its edges are read.
    const to = this.countStartingBefore(end);
    const from = Math.min(
      to,
      firstPassing(this.all, (item) => this.keys.start(item) > start),
    );
    const inside = this.all.slice(from, to);
    if (!earliest || !latest) return inside;

    const touches = (item: Item): boolean => latest(item) > start && earliest(item) < end;
    const first = firstPassing(this.bounds.latestSoFar, (time) => time > start);
    const last = firstPassing(this.bounds.earliestToCome, (time) => time >= end);
    const before = this.all.slice(first, from).filter(touches);
    return before.concat(inside, this.all.slice(to, last).filter(touches));
  }

  countStartingBefore(time: IsoTime): number {
    return firstPassing(this.all, (item) => this.keys.start(item) >= time);
  }

  filtered(isKept: (item: Item) => boolean): TimelinePart<Item> {
    const kept = new Timeline({ start: this.keys.start }, this.all.filter(isKept));
    return {
      all: kept.all,
      countStartingBefore: (time) => kept.countStartingBefore(time),
      within: (span) => this.within(span).filter(isKept),
    };
  }

  changed(removed: readonly Item[], added: readonly Item[]): Timeline<Item> {
    if (removed.length + added.length === 0) return this;
    const { start } = this.keys;
    const compare = (a: Item, b: Item): number =>
      compareText(start(a), start(b)) || compareText(a.id, b.id);
    const gone = new Set(removed);
    // Only the stretch that changes is sorted again, so moving today's plan leaves its year alone.
    const changes = removed.concat(added);
    const oldest = changes.reduce((a, b) => (compare(a, b) <= 0 ? a : b));
    const newest = changes.reduce((a, b) => (compare(a, b) >= 0 ? a : b));
    const cut = firstPassing(this.all, (item) => compare(item, oldest) >= 0);
    const end = firstPassing(this.all, (item) => compare(item, newest) > 0);
    const tail = this.all
      .slice(cut, end)
      .filter((item) => !gone.has(item))
      .concat(added)
      .sort(compare)
      .concat(this.all.slice(end));
    return new Timeline(this.keys, withTail(this.all, cut, tail), this.boundsWith(cut, tail));
  }

  /** The bounds once `tail` has replaced the items from `cut` on. */
  private boundsWith(cut: number, tail: readonly Item[]): Bounds {
    if (!this.keys.earliest || !this.keys.latest) return this.bounds;
    let latest = this.bounds.latestSoFar[cut - 1] ?? '';
    const latestTimes = tail
      .map(this.keys.latest)
      .map((time) => (latest = time > latest ? time : latest));
    const latestSoFar = withTail(this.bounds.latestSoFar, cut, latestTimes);

    const earliestToCome = withTail(this.bounds.earliestToCome, cut, tail.map(this.keys.earliest));
    for (let index = earliestToCome.length - 1; index > 0; index--) {
      const time = earliestToCome[index] as IsoTime;
      if (time < (earliestToCome[index - 1] as IsoTime)) earliestToCome[index - 1] = time;
      else if (index <= cut) break;
    }
    return { latestSoFar, earliestToCome };
  }
}
