import type { Unsubscribe } from '@/core/together';
import type { PartialData } from '@/domain/partialData';
import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import { categoryLook } from '@/theme/categoryLook';
import type { App } from '../app';
import { keepInStep } from './keepInStep';

function sharedTimerStateOf({
  sessions: { running },
  categories,
}: PartialData): SharedTimerState | null {
  if (!running) return null;
  const { name, slot } = categoryLook(categories, running.categoryId);
  const { id, plannedEnd, actualStart } = running;
  return { sessionId: id, categoryName: name, slot, plannedEnd, actualStart };
}

export function followTimerSurface(app: App): Unsubscribe {
  const surface = app.services.timerSurface;
  return keepInStep(app, sharedTimerStateOf, async (state) =>
    state ? surface?.update(state) : surface?.clear(),
  ).stop;
}
