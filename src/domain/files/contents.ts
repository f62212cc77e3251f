import type { Row } from '../rows';

export const THINGS = ['records', 'planItems', 'categories', 'timers', 'settings'] as const;

/** Rows, counted as the things that a user knows. */
type Contents = Readonly<Record<(typeof THINGS)[number], number>>;

/** Undefined for what shows nowhere, such as a discarded session. */
function thingOf(row: Row): keyof Contents | undefined {
  if (row.deleted) return undefined;
  switch (row.kind) {
    case 'session':
      return row.state === 'finished' ? 'records' : row.state === 'running' ? 'timers' : undefined;
    case 'planItem':
      return 'planItems';
    case 'category':
      return row.mergedInto || row.removed ? undefined : 'categories';
    case 'settings':
      return 'settings';
  }
}

export function contentsOf(rows: readonly Row[]): Contents {
  const contents = { records: 0, planItems: 0, categories: 0, timers: 0, settings: 0 };
  for (const row of rows) {
    const thing = thingOf(row);
    if (thing) contents[thing]++;
  }
  return contents;
}
