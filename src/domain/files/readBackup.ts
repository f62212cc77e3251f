import * as z from 'zod/mini';
import { accepted, refused, type Outcome } from '@/core/outcome';
import type { Steps } from '@/core/steps';
import type { IsoTime } from '@/core/time';
import { CheckedRows } from '../checkRows';
import { isoTimeSchema, type Envelope } from '../envelope';
import type { Row } from '../rows';
import { MAX_ROW_BYTES } from '../sync/protocol';
import { BACKUP_VERSION } from './backup';
import { MAX_FILE_ROWS } from './fileText';

export type BackupProblem = 'newerBackup' | 'damagedBackup' | 'tooManyRows';

export interface Backup {
  readonly madeAt: IsoTime;
  /** Each row once, in its newest version. */
  readonly rows: readonly Row[];
  /** Of a kind or shape that only a later version can read. */
  readonly unknownRows: readonly Envelope[];
  /** Counted from 1. */
  readonly damagedLines: readonly number[];
  /** The rows that the first line promises and the file lacks, as after a broken download. */
  readonly missingCount: number;
}

const versionSchema = z.object({ sweephandBackup: z.int().check(z.gte(1)) });
const headSchema = z.object({ madeAt: isoTimeSchema, rowCount: z.int().check(z.gte(0)) });

/** Fewer than other work takes, since each is parsed and checked. */
const LINES_PER_STEP = 200;
/** The checks run for the first time in these, which takes as long as a whole step. */
const FIRST_LINES = 20;

/** Far deeper than any row. One that `JSON.stringify` chokes on would hold back every write. */
const MAX_DEPTH = 32;

const isDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(inner, depth - 1)));

/** Undefined if it is no JSON, or more than can be stored and synced as a row. */
function valueOf(line: string): unknown {
  if (line.length > MAX_ROW_BYTES) return undefined;
  try {
    const value: unknown = JSON.parse(line);
    return isDeeperThan(value, MAX_DEPTH) ? undefined : value;
  } catch {
    return undefined;
  }
}

function readHead(line: string): Outcome<z.output<typeof headSchema>, BackupProblem> {
  const value = valueOf(line);
  const version = versionSchema.safeParse(value).data?.sweephandBackup;
  if (version && version > BACKUP_VERSION) return refused('newerBackup');
  const head = version && headSchema.safeParse(value).data;
  if (!head) return refused('damagedBackup');
  return head.rowCount > MAX_FILE_ROWS ? refused('tooManyRows') : accepted(head);
}

export function* readBackup(text: string): Steps<Outcome<Backup, BackupProblem>> {
  let position = 0;
  function nextLine(): string {
    const start = position;
    position = text.indexOf('\n', start) + 1 || text.length;
    return text.slice(start, position).trim();
  }

  const head = readHead(nextLine());
  if (!head.ok) return head;

  const checked = new CheckedRows();
  const damagedLines: number[] = [];
  let foundCount = 0;
  for (let number = 2; position < text.length; number++) {
    if (number - 1 > MAX_FILE_ROWS) return refused('tooManyRows');
    if (number % LINES_PER_STEP === FIRST_LINES) yield position / text.length;
    const line = nextLine();
    if (!line) continue;
    foundCount++;
    if (!checked.add(valueOf(line))) damagedLines.push(number);
  }
  const { madeAt, rowCount } = head.value;
  const missingCount = Math.max(0, rowCount - foundCount);
  const { readable: rows, unreadable: unknownRows } = checked;
  return accepted({ madeAt, rows, unknownRows, damagedLines, missingCount });
}
