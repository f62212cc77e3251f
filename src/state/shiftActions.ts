import { shiftedItems, type Shift } from '@/domain/plan/restOfDay';
import { zoneOf, type App } from './app';
import { commitWithUndo, type Undo } from './commit';
import type { LoadedApp } from './loadData';

export const dismissShift = (app: App, { session }: Shift): void =>
  app.hints.setState({ shiftAnsweredFor: session.id });

export function acceptShift(app: LoadedApp, shift: Shift): Undo {
  const zone = zoneOf(app);
  dismissShift(app, shift);
  return commitWithUndo(app, shiftedItems(app.data.getState().all, shift, app.now(), zone));
}
