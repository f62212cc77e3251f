import { startTransition, useEffect, useState } from 'react';
import type { Steps } from '@/core/steps';
import { useApp } from '@/hooks/useApp';
import { whenLoaded, type LoadedApp } from '@/state/loadData';
import { runSteps } from '@/state/runSteps';

/** Drawing the bar costs about as much as a step, so it is not moved for less. */
const LEAST_GAIN = 0.02;

interface Progress<Result> {
  readonly share: number;
  readonly result?: Result;
}

/** Runs once every row is loaded, and again when `start` changes. Unmounting cancels. */
export function useSteps<Result>(start: (app: LoadedApp) => Steps<Result>): Progress<Result> {
  const app = useApp();
  const [progress, setProgress] = useState<Progress<Result> & { of?: unknown }>({ share: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let shown = 0;
    function onProgress(share: number): void {
      if (share - shown >= LEAST_GAIN) setProgress({ of: start, share: (shown = share) });
    }
    const show = (result: Result): void =>
      startTransition(() => setProgress({ of: start, share: 1, result }));
    void whenLoaded(app)
      .then((loaded) => runSteps(app, start(loaded), { signal, onProgress }))
      .then((done) => done && show(done.value));
    return () => controller.abort();
  }, [app, start]);

  return progress.of === start ? progress : { share: 0 };
}
