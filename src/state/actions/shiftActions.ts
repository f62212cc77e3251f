import { shiftedItems, type Shift } from '@/domain/plan/shift';
import { zoneOf, type App } from '../app';
import { commitWithUndo, type Undo } from '../commit';
import type { LoadedApp } from '../loadData';

export const dismissShift = (app: App, { id }: Shift): void =>
  app.hints.setState({ shiftAnsweredFor: id });

/**
 * The moved items themselves end the offer, so it ends on every device and returns with Undo. Null
 * if they have been moved already, as by the first of two taps.
 */
export function acceptShift(app: LoadedApp, shift: Shift): Undo | null {
  const moved = shiftedItems(app.data.getState().all, shift, app.now(), zoneOf(app));
  return moved.length > 0 ? commitWithUndo(app, moved) : null;
}
