import { shiftedItems, type Shift } from '@/domain/plan/shift';
import { zoneOf, type App } from './app';
import { commitWithUndo, type Undo } from './commit';
import type { LoadedApp } from './loadData';

export const dismissShift = (app: App, { id }: Shift): void =>
  app.hints.setState({ shiftAnsweredFor: id });

/** The moved items themselves end the offer, so it ends on every device and returns with Undo. */
export const acceptShift = (app: LoadedApp, shift: Shift): Undo =>
  commitWithUndo(app, shiftedItems(app.data.getState().all, shift, app.now(), zoneOf(app)));
