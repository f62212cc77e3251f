import { useEffect, useReducer, useState } from 'react';
import type { Services } from '@/services/services';
import { openApp } from '@/state/openApp';

type Launch = Awaited<ReturnType<typeof openApp>>;

/** Opens the app's stores. `launch` is null until the first attempt has ended. */
export function useLaunch(services: Services): { launch: Launch | null; retry: () => void } {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const opening = openApp(services);
    void opening.then(setLaunch);
    return () => void opening.then((opened) => opened.ok && opened.value.close());
  }, [services, attempt]);

  return { launch, retry };
}
