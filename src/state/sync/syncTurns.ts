import { SECOND } from '@/core/time';
import { together } from '@/core/together';
import { onLeaveForeground, onReturnToForeground } from '../clockStore';
import { untilWhole } from '../loadData';
import { countWaiting, type SyncDevice } from './syncStores';

const POLL_MS = 30 * SECOND;
const FIRST_RETRY_MS = 2 * SECOND;

type Work<Result> = (signal: AbortSignal) => Promise<Result>;

interface SyncTurns {
  /** Resolves after a sync that began no earlier than this call, or at once while sync is off. */
  request(): Promise<void>;
  /** Does the work once any sync under way has ended, and starts none until it is done. */
  inTurn<Result>(work: Work<Result>): Promise<Result>;
  /** Cuts any sync short, does the work in its place, and then syncs again. */
  interrupt<Result>(work: Work<Result>): Promise<Result>;
  close(): void;
}

/**
 * Decides when to sync, one at a time: at launch, on return to the foreground, after each change,
 * and on a timer while the app is in view. `sync` resolves to whether it succeeded.
 */
export function startSyncTurns(device: SyncDevice, sync: Work<boolean>): SyncTurns {
  const { link, clock, data, archive } = device;
  let last: Promise<unknown> = untilWhole(device);
  let waiting: Promise<void> | null = null;
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const isOn = (signal: AbortSignal): boolean => link.getState().syncEnabled && !signal.aborted;

  function inTurn<Result>(work: Work<Result>): Promise<Result> {
    const { signal } = controller;
    const result = last.then(() => work(signal));
    // The caller gets the error, and the next in line still gets its turn.
    last = result.catch(() => {});
    return result;
  }

  async function syncAndPlanNext(signal: AbortSignal): Promise<void> {
    if (!signal.aborted) waiting = null;
    if (!isOn(signal)) return;
    clearTimeout(timer);
    const hasSucceeded = await sync(signal);
    if (!isOn(signal) || !clock.getState().isInForeground) return;
    const delay = hasSucceeded ? POLL_MS : Math.min(POLL_MS, FIRST_RETRY_MS * 2 ** failures);
    failures = hasSucceeded ? 0 : failures + 1;
    timer = setTimeout(request, delay);
  }

  async function request(): Promise<void> {
    if (isOn(controller.signal)) await (waiting ??= inTurn(syncAndPlanNext));
  }

  function cutShort(): void {
    controller.abort();
    clearTimeout(timer);
    waiting = null;
    failures = 0;
  }

  const unsubscribe = together(
    data.subscribe(() => {
      countWaiting(device);
      if (archive.pendingCount > 0) void request();
    }),
    onLeaveForeground(clock, () => clearTimeout(timer)),
    onReturnToForeground(clock, request),
  );
  void request();

  return {
    request,
    inTurn,
    interrupt(work) {
      const isClosed = controller.signal.aborted;
      cutShort();
      if (!isClosed) controller = new AbortController();
      return inTurn(work).finally(() => void request());
    },
    close() {
      unsubscribe();
      cutShort();
    },
  };
}
