import { accepted, refused, type Outcome } from '@/core/outcome';
import type { KeyValueStorage } from '@/services/storage';
import { isChunkName } from './chunkNames';
import { decodeDocument, encodeDocument } from './documentFormat';
import type { StoredDocument } from './migrations';
import { writeQueueOf, type WriteQueue } from './writeQueue';

const PREFIX = 'sweephand/';
/** Lists the documents that the user has chosen to go on without. */
const SKIPPED = 'skipped';

export type OpenProblem = 'unreadable' | 'partlyUnreadable' | 'newerFormat';

/** By name, with null for one that did not parse or was skipped. */
export type Documents = ReadonlyMap<string, StoredDocument | null>;

/** The app's named documents. One exists only after a read, so a failed launch writes nothing. */
export interface Disk {
  /** Every document's name, as at launch. */
  readonly names: readonly string[];
  /** All but the chunks of rows, as at launch. */
  readonly documents: Documents;
  read(names: readonly string[]): Promise<Outcome<Documents, OpenProblem>>;
  /** `content` must not change afterwards. */
  write(name: string, content: object): void;
  /** Resolves once everything written so far is stored. */
  saved(): Promise<void>;
}

export interface DiskOptions {
  /** Treats a document whose read throws as damaged, now and at later launches. */
  readonly skipsUnreadable?: boolean;
  readonly onWriteAttempt?: (hasFailed: boolean) => void;
}

/** Undefined for one whose read throws. That fails its whole batch, so each is then tried alone. */
async function readTexts(
  queue: WriteQueue,
  names: readonly string[],
): Promise<readonly (string | null | undefined)[]> {
  try {
    return await queue.read(names.map((name) => PREFIX + name));
  } catch {
    if (names.length === 1) return [undefined];
    return (await Promise.all(names.map((name) => readTexts(queue, [name])))).flat();
  }
}

/** What writes to each storage: that of its latest opening. */
const writers = new WeakMap<KeyValueStorage, Disk['write']>();

export async function openDisk(
  storage: KeyValueStorage,
  { skipsUnreadable = false, onWriteAttempt }: DiskOptions = {},
): Promise<Outcome<Disk, OpenProblem>> {
  const queue = writeQueueOf(storage);
  const damagedTexts = new Map<string, string>();
  let skipped: readonly unknown[] = [];
  let hasReadAny = false;
  writers.set(storage, write);

  function write(name: string, content: object): void {
    // An import can outlive its screens, and would write its own chunks over the remade ones'.
    if (writers.get(storage) !== write) return;
    const text = damagedTexts.get(name);
    // Turning sync on again replaces a damaged `sync`, and what that held is kept.
    if (damagedTexts.delete(name)) write(`damaged/${name}`, { text });
    queue.add(PREFIX + name, () => encodeDocument(content));
  }

  async function read(names: readonly string[]): Promise<Outcome<Documents, OpenProblem>> {
    const texts = await readTexts(queue, names);
    hasReadAny ||= texts.some((text) => text !== undefined);
    const documents = new Map<string, StoredDocument | null>();
    for (const [index, name] of names.entries()) {
      const text = texts[index];
      const document = decodeDocument(text ?? '', name);
      if (!document.ok && document.problem === 'newerFormat') return refused(document.problem);
      if (!document.ok && text) damagedTexts.set(name, text);
      documents.set(name, document.ok ? document.value : null);
    }

    const failed = names.filter((name, at) => texts[at] === undefined && !skipped.includes(name));
    if (failed.length > 0 && !hasReadAny) return refused('unreadable');
    if (failed.length > 0 && !skipsUnreadable) return refused('partlyUnreadable');
    // One that reads again takes new rows, so its next failure must not pass in silence.
    const healed = names.filter((name, at) => texts[at] !== undefined && skipped.includes(name));
    if (failed.length + healed.length === 0) return accepted(documents);
    skipped = [...skipped.filter((name) => !healed.includes(String(name))), ...failed];
    write(SKIPPED, { names: skipped });
    return accepted(documents);
  }

  const keys = await queue.keys().catch(() => null);
  if (!keys) return refused('unreadable');
  const names = keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  const list = names.includes(SKIPPED) ? await read([SKIPPED]) : undefined;
  if (list?.ok) skipped = skipped.concat(list.value.get(SKIPPED)?.names ?? []);
  const documents = await read(names.filter((name) => !isChunkName(name)));
  if (!documents.ok) return documents;

  queue.onAttempt = onWriteAttempt;
  return accepted({ names, documents: documents.value, read, write, saved: queue.saved });
}
