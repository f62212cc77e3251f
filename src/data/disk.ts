import { accepted, refused, type Outcome } from '@/core/outcome';
import type { KeyValueStorage } from '@/services/storage';
import { decodeDocument, encodeDocument, type StoredDocument } from './documentFormat';
import { createWriteQueue } from './writeQueue';

const PREFIX = 'sweephand/';

export type OpenProblem = 'unreadable' | 'newerFormat';

/** The app's named documents. One exists only after a whole read, so a failed read writes nothing. */
export interface Disk {
  /** As read at launch. */
  readonly documents: ReadonlyMap<string, StoredDocument>;
  /** The names of documents that did not parse. */
  readonly damaged: readonly string[];
  write(name: string, content: object): void;
  /** Resolves once everything written so far is stored. */
  saved(): Promise<void>;
}

async function readAll(storage: KeyValueStorage): Promise<[name: string, text: string][]> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
  const texts = await storage.read(keys);
  return keys.map((key, index) => [key.slice(PREFIX.length), texts[index] ?? '']);
}

export async function openDisk(
  storage: KeyValueStorage,
  onWriteAttempt: (hasFailed: boolean) => void = () => {},
): Promise<Outcome<Disk, OpenProblem>> {
  const texts = await readAll(storage).catch(() => null);
  if (!texts) return refused('unreadable');

  const documents = new Map<string, StoredDocument>();
  const damaged: string[] = [];
  for (const [name, text] of texts) {
    const document = decodeDocument(text);
    if (document.ok) documents.set(name, document.value);
    else if (document.problem === 'damaged') damaged.push(name);
    else return refused('newerFormat');
  }

  const queue = createWriteQueue(storage, onWriteAttempt);
  return accepted({
    documents,
    damaged,
    write: (name, content) => queue.add(PREFIX + name, encodeDocument(content)),
    saved: queue.saved,
  });
}
