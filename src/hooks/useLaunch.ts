import { useEffect, useReducer, useState } from 'react';
import { refused } from '@/core/outcome';
import type { Services } from '@/services/services';
import { loadPast } from '@/state/loadPast';
import { openApp } from '@/state/openApp';
import { dropQuestion } from '@/state/questionStore';
import { hideToast } from '@/state/toastStore';

type Launch = Awaited<ReturnType<typeof openApp>>;

/** Opens the app's stores. `launch` is null until there is something to show, and `canShow`. */
export function useLaunch(
  services: Services,
  canShow: boolean,
): { launch: Launch | null; retry: () => void } {
  const [opened, setOpened] = useState<Launch | null>(null);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const launch = canShow ? opened : null;

  useEffect(() => {
    const opening = openApp(services);
    void opening.then(setOpened);
    return () => {
      // Android can remake the screens while these live on, with actions bound to the closed app.
      hideToast();
      dropQuestion();
      void opening.then((outcome) => outcome.ok && outcome.value.close());
    };
  }, [services, attempt]);

  useEffect(() => {
    if (launch?.ok)
      void loadPast(launch.value).then((problem) => problem && setOpened(refused(problem)));
  }, [launch]);

  return { launch, retry };
}
