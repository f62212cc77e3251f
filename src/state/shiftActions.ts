import { shiftedItems, type Shift } from '@/domain/plan/restOfDay';
import { zoneOf, type App } from './app';
import { commitWithUndo, type Undo } from './commit';

export const dismissShift = (app: App, { session }: Shift): void =>
  app.hints.setState({ shiftAnsweredFor: session.id });

export function acceptShift(app: App, shift: Shift): Undo {
  const zone = zoneOf(app);
  dismissShift(app, shift);
  return commitWithUndo(app, shiftedItems(app.data.getState(), shift, app.now(), zone));
}
