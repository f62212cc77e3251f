/** Long work that pauses between slices, each time with the share that is done, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

/** A few milliseconds of work, so that a slow phone still answers a tap. */
export const ROWS_PER_STEP = 400;

/** A single slice is done at once. The first of several does not share the step before it. */
export function* eachSlice<Item>(
  items: readonly Item[],
  work: (slice: readonly Item[]) => void,
  size = ROWS_PER_STEP,
): Steps<void> {
  for (let start = 0; start < items.length; start += size) {
    if (items.length > size) yield start / items.length;
    work(items.slice(start, start + size));
  }
}

/** Steps as the stretch from `from` to `to` of some larger work. */
export function* asPart<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** A module runs at its first use. This gives each such use a step that it shares with nothing. */
export function* loadInTurn(firstUses: readonly (() => unknown)[]): Steps<void> {
  yield 0;
  for (const load of firstUses) {
    load();
    yield 0;
  }
}
