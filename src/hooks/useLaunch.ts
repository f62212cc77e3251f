import { useEffect, useState } from 'react';
import { refused } from '@/core/outcome';
import type { Services } from '@/services/services';
import { openApp } from '@/state/openApp';
import { dropQuestion } from '@/state/questionStore';
import { hideToast } from '@/state/toastStore';

type Launch = Awaited<ReturnType<typeof openApp>>;

interface Launching {
  /** Null until there is something to show, and `canShow`. */
  readonly launch: Launch | null;
  readonly retry: () => void;
  /** Opens without what cannot be read. Offered once a retry has failed too. */
  readonly skipUnreadable?: () => void;
}

/** Opens the app's stores, and loads the rest of the rows behind the first screen. */
export function useLaunch(services: Services, canShow: boolean): Launching {
  const [opened, setOpened] = useState<Launch | null>(null);
  const [retried, setRetried] = useState<{ skipsUnreadable: boolean }>();
  const launch = canShow ? opened : null;

  useEffect(() => {
    const opening = openApp(services, retried);
    void opening.then(setOpened);
    return () => {
      // Android can remake the screens while these live on, with actions bound to the closed app.
      hideToast();
      dropQuestion();
      void opening.then((outcome) => outcome.ok && outcome.value.close());
    };
  }, [services, retried]);

  useEffect(() => {
    if (launch?.ok)
      void launch.value.load().then((problem) => problem && setOpened(refused(problem)));
  }, [launch]);

  const canSkip = retried && launch?.ok === false && launch.problem === 'partlyUnreadable';
  return {
    launch,
    retry: () => setRetried({ skipsUnreadable: false }),
    skipUnreadable: canSkip ? () => setRetried({ skipsUnreadable: true }) : undefined,
  };
}
