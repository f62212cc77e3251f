import { dayOf } from '@/core/calendar';
import type { LocalClock } from '@/core/localClock';
import { DAY, fromIso, type Instant } from '@/core/time';
import type { Slot } from '@/domain/limits';
import { linkTo } from '@/domain/outsideRequests';
import type { SharedTimerState } from '@/domain/sessions/sharedTimerState';
import { shortDateText } from '@/i18n/dates';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { PALETTES, slotColorIn, type Palette, type Scheme, type SlotColor } from '@/theme/palette';
import { DIAL_URL } from './names';

type Phase = 'planned' | 'over';

interface Words {
  /** "ends 15:40". */
  readonly time: string;
  /** "Study · ends 15:40". */
  readonly nameFirst: string;
  /** For a line so short that a name could push the time out. */
  readonly timeFirst: string;
}

export interface ViewButton {
  readonly action: 'stop' | 'extend';
  readonly label: string;
  readonly spoken: string;
  /** A widget's own kind of button is lost while the app sleeps, and a link wakes it. */
  readonly url: string;
}

export type ViewColors = Pick<Palette, 'card' | 'line' | 'ink' | 'soft'> & SlotColor;

interface AnyView {
  /** The category's name, or when idle the invitation to plan. */
  readonly title: string;
  readonly colors: Readonly<Record<Scheme, ViewColors>>;
  readonly url: string;
}

export interface RunningView extends AnyView {
  readonly running: true;
  readonly slot?: Slot;
  readonly start: Instant;
  readonly end: Instant;
  readonly phase: Phase;
  readonly stop: ViewButton;
  readonly extend: ViewButton;
  /** Both phases, since the Live Activity passes the planned end with the app asleep. */
  readonly words: Readonly<Record<Phase, Words>>;
}

/** All that any display draws. It holds no null or undefined, which iOS cannot store. */
export type TimerView = RunningView | (AnyView & { readonly running: false });

function colorsWith(accentIn: (scheme: Scheme) => SlotColor): AnyView['colors'] {
  const colorsIn = (scheme: Scheme): ViewColors => {
    const { card, line, ink, soft } = PALETTES[scheme];
    return { card, line, ink, soft, ...accentIn(scheme) };
  };
  return { light: colorsIn('light'), dark: colorsIn('dark') };
}

const idleView = (): TimerView => ({
  running: false,
  title: t('widgets.idle'),
  colors: colorsWith((scheme) => ({
    fill: PALETTES[scheme].action,
    onFill: PALETTES[scheme]['on-action'],
  })),
  url: DIAL_URL,
});

/** Never "tomorrow" or "yesterday": the text may stand past midnight without a redraw. */
function lastingTimeText(instant: Instant, now: Instant, local: LocalClock): string {
  const time = timeText(instant, local);
  return Math.abs(instant - now) < DAY
    ? time
    : t('time.onDay', { day: shortDateText(dayOf(instant, local.zone)), time });
}

export function timerViewOf(
  state: SharedTimerState | null,
  now: Instant,
  local: LocalClock,
): TimerView {
  if (!state) return idleView();
  const { categoryName: name, slot, sessionId, plannedEnd } = state;
  const end = fromIso(plannedEnd);
  const wordsFor = (phase: Phase): Words => {
    const time = t(`widgets.time.${phase}`, { time: lastingTimeText(end, now, local) });
    return { time, nameFirst: dotted(name, time), timeFirst: dotted(time, name) };
  };
  return {
    running: true,
    title: name,
    ...(slot && { slot }),
    // A corrected start can lie after the planned end, and iOS draws no backward range.
    start: Math.min(fromIso(state.actualStart), end),
    end,
    phase: now < end ? 'planned' : 'over',
    stop: {
      action: 'stop',
      label: t('timer.stop'),
      spoken: t('timer.stop'),
      url: linkTo({ action: 'stop', sessionId }),
    },
    extend: {
      action: 'extend',
      label: t('timer.extend'),
      spoken: t('timer.extendSpoken'),
      url: linkTo({ action: 'extend', sessionId, plannedEnd }),
    },
    words: { planned: wordsFor('planned'), over: wordsFor('over') },
    colors: colorsWith((scheme) => slotColorIn(scheme, slot)),
    url: DIAL_URL,
  };
}
