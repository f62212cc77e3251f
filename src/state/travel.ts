import { together, type Unsubscribe } from '@/core/together';
import { hasClockTimesToKeep, itemsAtClockTimes, spanOfTravel } from '@/domain/plan/travel';
import type { PlanChange } from './actions/planActions';
import { zoneOf, type App } from './app';
import { commitWithUndo } from './commit';
import { withDataDuring, type LoadedApp } from './loadData';

export function dismissTravel({ hints }: App): void {
  const { travel } = hints.getState();
  if (travel?.isUnanswered) hints.setState({ travel: { ...travel, isUnanswered: false } });
}

/** False too once another device's answer has arrived. */
export function isTravelOffered(app: App): boolean {
  const { travel } = app.hints.getState();
  if (!travel?.isUnanswered) return false;
  const data = app.data.getState().during(spanOfTravel(app.now()));
  return data !== undefined && hasClockTimesToKeep(data, app.now(), travel);
}

export function keepClockTimes(app: LoadedApp): PlanChange {
  const { travel } = app.hints.getState();
  const items = travel ? [...itemsAtClockTimes(app.data.getState().all, app.now(), travel)] : [];
  dismissTravel(app);
  return { count: items.length, undo: commitWithUndo(app, items, 'travel') };
}

/** Notes each change of zone. It goes by the zone's name, so a change of the clocks is none. */
export function watchZone(app: App): Unsubscribe {
  function noteZone(): void {
    // A newcomer has no plan, and nothing is stored until they have a category.
    if (app.data.getState().categories.stored.length === 0) return;
    const zone = zoneOf(app);
    const { travel: before } = app.hints.getState();
    if (zone !== before?.zone) {
      const homeZone = before?.homeZone ?? zone;
      app.hints.setState({ travel: { zone, homeZone, isUnanswered: before !== undefined } });
    }
    if (!app.hints.getState().travel?.isUnanswered) return;
    // With nothing to move there is no question, not even for what sync brings a month later.
    void withDataDuring(app, spanOfTravel(app.now()), () => {
      if (!isTravelOffered(app)) dismissTravel(app);
    });
  }
  noteZone();
  return together(
    app.clock.subscribe(({ local }, previous) => {
      if (local.zone !== previous.local.zone) noteZone();
    }),
    app.data.subscribe(() => {
      if (!app.hints.getState().travel) noteZone();
    }),
  );
}
