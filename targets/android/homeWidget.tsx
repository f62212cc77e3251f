import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { bestEffort } from '@/core/bestEffort';
import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import { setLanguageIfUnset, translator } from '@/i18n/strings';
import type { Display, DisplayServices } from '../display';
import { STORAGE_PREFIX, WIDGET_NAME } from '../names';
import { timerViewOf } from '../timerView';
import { TimerTile } from './TimerTile';

/** A redraw with the app closed reads these copies, and leaves the records alone. */
const STATE_KEY = `${STORAGE_PREFIX}timer`;
const LANGUAGE_KEY = `${STORAGE_PREFIX}language`;

/** Call it from the entry: for its own redraws Android loads the bundle but mounts no screen. */
export function homeWidget({ clock, locales, storage }: DisplayServices): Display {
  function tilesFor(state: SharedTimerState | null): WidgetRepresentation {
    const view = timerViewOf(state, clock.now(), clock.local());
    return {
      light: <TimerTile view={view} scheme="light" />,
      dark: <TimerTile view={view} scheme="dark" />,
    };
  }

  /** Undefined until the app has opened. From then on it outranks the copy, which may lag. */
  let latest: SharedTimerState | null | undefined;

  registerWidgetTaskHandler(({ renderWidget }) =>
    bestEffort(async () => {
      const [copy, language] = await storage.read([STATE_KEY, LANGUAGE_KEY]);
      setLanguageIfUnset(language ?? undefined, locales());
      renderWidget(tilesFor(latest === undefined ? JSON.parse(copy ?? 'null') : latest));
    }),
  );

  return async (state) => {
    latest = state;
    await Promise.all([
      storage.write(STATE_KEY, JSON.stringify(state)),
      storage.write(LANGUAGE_KEY, translator().language),
      requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => tilesFor(state) }),
    ]);
  };
}
