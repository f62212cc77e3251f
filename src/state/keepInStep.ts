import { shallow } from 'zustand/vanilla/shallow';
import { bestEffort } from '@/core/bestEffort';
import type { Records } from '@/domain/records';
import type { Unsubscribe } from '@/services/services';
import type { App } from './app';
import { onReturnToForeground } from './clockStore';

/**
 * Keeps something outside the app in line with the records. `apply` runs at launch, on return to
 * the foreground and whenever the selection changes: one at a time, and after the change is saved.
 */
export function keepInStep<Selection>(
  app: App,
  select: (records: Records) => Selection,
  apply: (selection: Selection) => Promise<void>,
): Unsubscribe {
  let last = Promise.resolve();

  function applyNext(): void {
    last = last
      .then(app.disk.saved)
      .then(() => bestEffort(() => apply(select(app.records.getState()))));
  }

  applyNext();
  const subscriptions = [
    onReturnToForeground(app.clock, applyNext),
    app.records.subscribe((records, previous) => {
      if (!shallow(select(records), select(previous))) applyNext();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
