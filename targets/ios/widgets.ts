import { createWidget } from 'expo-widgets';
import { fromIso } from '@/core/time';
import type { Display, DisplayServices } from '../display';
import { WIDGET_NAME } from '../names';
import { timerViewOf } from '../timerView';
import { widgetLayout } from './widgetLayout';

/** iOS rations redraws, so the overrun is handed over in advance, as a second timeline entry. */
export function widgets({ clock }: DisplayServices): Display {
  const widget = createWidget(WIDGET_NAME, widgetLayout);

  return async (state) => {
    const now = clock.now();
    const end = state ? fromIso(state.plannedEnd) : now;
    widget.updateTimeline(
      (end > now ? [now, end] : [now]).map((instant) => ({
        date: new Date(instant),
        props: timerViewOf(state, instant, clock.local()),
      })),
    );
  };
}
