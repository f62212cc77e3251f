import type { RibbonBlock } from '@/domain/statistics/ribbon';

const FEWEST_HOURS = 6;

/** Hours on the clock, from 0 to 24. */
interface ShownHours {
  readonly first: number;
  readonly count: number;
}

/** The hours in which anything lies, so that an empty night takes no room. */
export function shownHours(blocks: readonly RibbonBlock[]): ShownHours {
  const first = Math.floor(Math.min(...blocks.map(({ from }) => from)) / 60);
  const end = Math.ceil(Math.max(...blocks.map(({ to }) => to)) / 60);
  const count = Math.max(FEWEST_HOURS, end - first);
  return { first: Math.min(first, 24 - count), count };
}

/** The hours that get a name, in even steps. */
export function namedHours({ first, count }: ShownHours, most: number): number[] {
  const step = [1, 2, 3, 4].find((each) => count / each < most) ?? 6;
  return Array.from({ length: count + 1 }, (_, index) => first + index).filter(
    (hour) => hour % step === 0,
  );
}
