import { shiftedItems, type Shift } from '@/domain/restOfDay';
import type { App } from './app';
import { commitWithUndo, type Undo } from './commit';

export const dismissShift = (app: App, { session }: Shift): void =>
  app.hints.setState({ shiftAnsweredFor: session.id });

export function acceptShift(app: App, shift: Shift): Undo {
  const { zone } = app.clock.getState().local;
  dismissShift(app, shift);
  return commitWithUndo(app, shiftedItems(app.records.getState(), shift, zone, app.moment()));
}
