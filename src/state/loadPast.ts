import { olderChunks } from '@/data/chunkNames';
import type { OpenProblem } from '@/data/disk';
import { changedData, NO_DATA, withPast } from '@/domain/userData';
import type { Unsubscribe } from '@/services/services';
import type { App } from './app';

/** Few enough that a drag under way does not stutter. */
const CHUNKS_AT_A_TIME = 4;

/** Reads the older rows, which the launch leaves out so that ten years open as quickly as none. */
export async function loadPast({ disk, archive, data, isWhole }: App): Promise<OpenProblem | null> {
  if (isWhole.getState()) return null;
  const unread = olderChunks(disk.names);
  let past = NO_DATA;
  while (unread.length > 0) {
    const documents = await disk.read(unread.splice(0, CHUNKS_AT_A_TIME));
    if (!documents.ok) return documents.problem;
    const { removed, added } = archive.load(documents.value);
    past = changedData(past, removed, added);
    if (removed.length > 0) data.setState((recent) => changedData(recent, removed, []));
  }
  if (past !== NO_DATA) data.setState((recent) => withPast(recent, past));
  isWhole.setState(true);
  return null;
}

export const untilWhole = ({ isWhole }: App): Promise<unknown> =>
  isWhole.getState() ? Promise.resolve() : new Promise((resolve) => isWhole.subscribe(resolve));

export const rememberTimer = ({ data, hints }: App): Unsubscribe =>
  data.subscribe(({ sessions: { running } }) => {
    if (running?.id !== hints.getState().timerId) hints.setState({ timerId: running?.id });
  });

/** A first sync can bury the running session in an older chunk, and then the launch must wait. */
export function isTimerInPast({ hints, archive }: App): boolean {
  const { timerId } = hints.getState();
  return timerId !== undefined && !archive.get({ kind: 'session', id: timerId });
}
