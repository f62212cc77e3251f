import { shallow } from 'zustand/vanilla/shallow';
import { bestEffort } from '@/core/bestEffort';
import { together } from '@/core/together';
import type { UserData } from '@/domain/userData';
import type { Unsubscribe } from '@/services/services';
import type { App } from './app';
import { onReturnToForeground } from './clockStore';

/** Waits for the disk unless it is failing, so that a full phone still rings. */
function afterSaving({ disk, saving }: App): Promise<void> {
  return new Promise((resolve) => {
    if (saving.getState().isFailing) return resolve();
    const unsubscribe = saving.subscribe(({ isFailing }) => isFailing && resolve());
    void disk.saved().then(resolve).then(unsubscribe);
  });
}

/**
 * Keeps something outside the app in line with the records. `apply` runs at launch, on return to
 * the foreground, after the prompt for notifications and whenever the selection changes: one at a
 * time, and after the change is saved.
 */
export function keepInStep<Selection>(
  app: App,
  select: (data: UserData) => Selection,
  apply: (selection: Selection) => Promise<void>,
): Unsubscribe {
  let last = Promise.resolve();

  function applyNext(): void {
    last = last
      .then(() => afterSaving(app))
      .then(() => bestEffort(() => apply(select(app.data.getState()))));
  }

  applyNext();
  return together(
    onReturnToForeground(app.clock, applyNext),
    app.reminderPermission.subscribe((_, previous) => {
      if (previous === 'askable') applyNext();
    }),
    app.data.subscribe((data, previous) => {
      if (!shallow(select(data), select(previous))) applyNext();
    }),
  );
}
