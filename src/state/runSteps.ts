import type { Steps } from '@/core/steps';
import { nextTask } from '@/data/sync/inSlices';
import type { App } from './app';

interface Watchers {
  readonly signal?: AbortSignal;
  /** The next step waits for what this returns. */
  readonly onProgress?: (share: number) => unknown;
}

/** Gives each step a task of its own, and does the first at once. Undefined if cancelled. */
export async function runSteps<Result>(
  { services }: App,
  steps: Steps<Result>,
  { signal, onProgress }: Watchers = {},
): Promise<{ value: Result } | undefined> {
  while (!signal?.aborted) {
    // Asked for first, so that a timer's least delay passes during the step and not after it.
    const turn = nextTask(services.foreground);
    const step = steps.next();
    if (step.done) return step;
    await Promise.all([onProgress?.(step.value), turn]);
  }
  return undefined;
}
