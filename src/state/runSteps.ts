import type { Steps } from '@/core/steps';
import type { App } from './app';

interface Watchers {
  readonly signal?: AbortSignal;
  /** The next step waits for what this returns. */
  readonly onProgress?: (share: number) => unknown;
}

/**
 * Lets touches and painting have their turn. Out of view there are none, and Android would hold the
 * timer until the app is next opened: a Stop from a notification would not sync before then.
 */
export function nextTask({ services: { foreground } }: App): Promise<void> {
  if (!foreground.isActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(resume);
    const unsubscribe = foreground.subscribe(resume);
    function resume(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** The same, but only once a frame has been drawn. */
export async function afterFrame(app: App): Promise<void> {
  const { foreground } = app.services;
  if (foreground.isActive())
    await new Promise((resolve) => {
      const resume = (): void => resolve(unsubscribe());
      const unsubscribe = foreground.subscribe(resume);
      requestAnimationFrame(resume);
    });
  await nextTask(app);
}

/** A full disk never answers, and must not hold up Cancel, or turning sync off. */
export function savedOrAborted({ disk }: App, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function end(): void {
      signal.removeEventListener('abort', end);
      resolve();
    }
    if (signal.aborted) return resolve();
    signal.addEventListener('abort', end);
    void disk.saved().then(end);
  });
}

/** Gives each step a task of its own, and does the first at once. Undefined if cancelled. */
export function runSteps<Result>(
  app: App,
  steps: Steps<Result>,
  watchers?: Watchers & { readonly signal?: never },
): Promise<{ value: Result }>;
export function runSteps<Result>(
  app: App,
  steps: Steps<Result>,
  watchers: Watchers,
): Promise<{ value: Result } | undefined>;
export async function runSteps<Result>(
  app: App,
  steps: Steps<Result>,
  { signal, onProgress }: Watchers = {},
): Promise<{ value: Result } | undefined> {
  while (!signal?.aborted) {
    // Asked for first, so that a timer's least delay passes during the step and not after it.
    const turn = nextTask(app);
    const step = steps.next();
    if (step.done) return step;
    await Promise.all([onProgress?.(step.value), turn]);
  }
  return undefined;
}
