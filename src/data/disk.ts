import { accepted, refused, type Outcome } from '@/core/outcome';
import type { KeyValueStorage } from '@/services/storage';
import { olderChunks } from './chunkNames';
import { decodeDocument, encodeDocument, type StoredDocument } from './documentFormat';
import { createWriteQueue } from './writeQueue';

const PREFIX = 'sweephand/';

export type OpenProblem = 'unreadable' | 'newerFormat';

/** By name, with null for one that did not parse. */
export type Documents = ReadonlyMap<string, StoredDocument | null>;

/** The app's named documents. One exists only after a read, so a failed launch writes nothing. */
export interface Disk {
  /** Every document's name, as at launch. */
  readonly names: readonly string[];
  /** What the launch read: all but the `olderChunks`. */
  readonly documents: Documents;
  read(names: readonly string[]): Promise<Outcome<Documents, OpenProblem>>;
  write(name: string, content: object): void;
  /** Resolves once everything written so far is stored. */
  saved(): Promise<void>;
}

async function readDocuments(
  storage: KeyValueStorage,
  names: readonly string[],
): Promise<Outcome<Documents, OpenProblem>> {
  const texts = await storage.read(names.map((name) => PREFIX + name)).catch(() => null);
  if (!texts) return refused('unreadable');

  const documents = new Map<string, StoredDocument | null>();
  for (const [index, name] of names.entries()) {
    const document = decodeDocument(texts[index] ?? '');
    if (!document.ok && document.problem === 'newerFormat') return refused(document.problem);
    documents.set(name, document.ok ? document.value : null);
  }
  return accepted(documents);
}

export async function openDisk(
  storage: KeyValueStorage,
  onWriteAttempt: (hasFailed: boolean) => void = () => {},
): Promise<Outcome<Disk, OpenProblem>> {
  const keys = await storage.keys().catch(() => null);
  if (!keys) return refused('unreadable');
  const names = keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));

  const older = new Set(olderChunks(names));
  const documents = await readDocuments(
    storage,
    names.filter((name) => !older.has(name)),
  );
  if (!documents.ok) return documents;

  const queue = createWriteQueue(storage, onWriteAttempt);
  return accepted({
    names,
    documents: documents.value,
    read: (wanted) => readDocuments(storage, wanted),
    write: (name, content) => queue.add(PREFIX + name, encodeDocument(content)),
    saved: queue.saved,
  });
}
