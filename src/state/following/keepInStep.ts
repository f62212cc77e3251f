import { shallow } from 'zustand/vanilla/shallow';
import { bestEffort } from '@/core/bestEffort';
import { together, type Unsubscribe } from '@/core/together';
import type { PartialData } from '@/domain/partialData';
import { onLanguageChange } from '@/i18n/strings';
import type { App } from '../app';
import { onReturnToForeground } from '../clockStore';

/** Waits for the disk unless it is failing, so that a full phone still rings. */
function afterSaving({ disk, saving }: App): Promise<void> {
  return new Promise((resolve) => {
    if (saving.getState().isFailing) return resolve();
    const unsubscribe = saving.subscribe(({ isFailing }) => isFailing && resolve());
    void disk.saved().then(resolve).then(unsubscribe);
  });
}

interface Follower {
  readonly refresh: () => void;
  readonly stop: Unsubscribe;
}

/**
 * Keeps something outside the app in line with the data. `apply` runs one at a time, once the data
 * is saved: whenever the selection or the language changes, and whenever the outside may have
 * drifted from what it was told, which is at launch, on return to the foreground and after the
 * prompt for notifications.
 */
export function keepInStep<Selection>(
  app: App,
  select: (data: PartialData) => Selection,
  apply: (selection: Selection, mayHaveDrifted: boolean) => Promise<void>,
): Follower {
  let last = Promise.resolve();

  function applyNext(mayHaveDrifted: boolean): void {
    last = last
      .then(() => afterSaving(app))
      .then(() => bestEffort(() => apply(select(app.data.getState()), mayHaveDrifted)));
  }
  const refresh = (): void => applyNext(false);
  const recheck = (): void => applyNext(true);

  recheck();
  const stop = together(
    onReturnToForeground(app.clock, recheck),
    onLanguageChange(refresh),
    app.reminderPermission.subscribe((_, previous) => {
      if (previous === 'askable') recheck();
    }),
    app.data.subscribe((data, previous) => {
      if (!shallow(select(data), select(previous))) refresh();
    }),
  );
  return { refresh, stop };
}
