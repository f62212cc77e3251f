const CHUNK_NAME = /^rows\/(.+)\/(\d+)$/;

export const chunkName = (table: string, number: number): string => `rows/${table}/${number}`;

export const isChunkName = (name: string): boolean => CHUNK_NAME.test(name);

/** The numbers of the chunks among these document names, by table. */
export function chunksByTable(names: readonly string[]): Map<string, Set<number>> {
  const tables = new Map<string, Set<number>>();
  for (const name of names) {
    const [, table, number] = CHUNK_NAME.exec(name) ?? [];
    if (table) tables.set(table, (tables.get(table) ?? new Set<number>()).add(Number(number)));
  }
  return tables;
}
