import { useEffect, useState } from 'react';
import type { Steps } from '@/core/steps';
import { useApp } from '@/hooks/useApp';
import { whenLoaded, type LoadedApp } from '@/state/loadData';
import { runSteps } from '@/state/runSteps';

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
    const onProgress = (share: number): void => setProgress({ of: start, share });
    void whenLoaded(app)
      .then((loaded) => runSteps(app, start(loaded), { signal, onProgress }))
      .then((done) => done && setProgress({ of: start, share: 1, result: done.value }));
    return () => controller.abort();
  }, [app, start]);

  return progress.of === start ? progress : { share: 0 };
}
