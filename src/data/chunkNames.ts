/** These grow for years. A row that the Dial needs is nearly always in their last two chunks. */
const LONG_SHELVES = ['session', 'planItem'];
const RECENT_CHUNKS = 2;

const prefixOf = (shelf: string): string => `rows/${shelf}/`;

export const chunkName = (shelf: string, number: number): string => prefixOf(shelf) + number;

/** The numbers of a shelf's chunks among these document names, lowest first. */
export const chunkNumbers = (shelf: string, names: readonly string[]): number[] =>
  names
    .filter((name) => name.startsWith(prefixOf(shelf)))
    .map((name) => Number(name.slice(prefixOf(shelf).length)))
    .sort((a, b) => a - b);

/** The shelves whose names start with `folder`, by the rest of their names. */
export function shelvesIn(folder: string, names: readonly string[]): string[] {
  const pattern = new RegExp(`^${prefixOf(folder)}(.+)/\\d+$`);
  return [...new Set(names.flatMap((name) => pattern.exec(name)?.[1] ?? []))];
}

/** The chunks that can wait until the first screen shows, oldest first. */
export const olderChunks = (names: readonly string[]): string[] =>
  LONG_SHELVES.flatMap((shelf) =>
    chunkNumbers(shelf, names)
      .slice(0, -RECENT_CHUNKS)
      .map((number) => chunkName(shelf, number)),
  );
