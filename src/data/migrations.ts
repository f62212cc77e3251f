export type StoredDocument = Readonly<Record<string, unknown>>;

/** Rewrites one document of the format before. */
type Migration = (document: StoredDocument, name: string) => StoredDocument;

/**
 * Oldest first: the first makes format 2. Add new ones at the end, and never change a released one.
 * They run in memory as a document is read, and it is stored anew with its next change. So a kill
 * leaves each document whole in one format or the other.
 */
const MIGRATIONS: readonly Migration[] = [
  // Chunks hold one month each, so the mixed ones take no new rows. The index finds the timer.
  ({ timerId: _, ...document }, name) =>
    name.startsWith('rows/') ? { ...document, month: null } : document,
];

export const FORMAT = MIGRATIONS.length + 1;

export const migrated = (document: StoredDocument, format: number, name: string): StoredDocument =>
  MIGRATIONS.slice(format - 1).reduce((older, migrate) => migrate(older, name), document);
