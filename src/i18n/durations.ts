import { MINUTE } from '@/core/time';
import type { Session } from '@/domain/rows';
import { firstEstimateMs, type Countdown } from '@/domain/sessions/session';
import { t, tCount } from './strings';

export type DurationStyle = (ms: number) => string;

const inHoursAndMinutes =
  (sayHours: (hours: number) => string, sayMinutes: (minutes: number) => string): DurationStyle =>
  (ms) => {
    const total = Math.floor(Math.max(0, ms) / MINUTE);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return sayMinutes(minutes);
    return minutes === 0 ? sayHours(hours) : `${sayHours(hours)} ${sayMinutes(minutes)}`;
  };

/** "45 m", "2 h" or "1 h 25 m", rounded down. */
export const durationText = inHoursAndMinutes(
  (hours) => t('duration.hours', { hours }),
  (minutes) => t('duration.minutes', { minutes }),
);

/** "1 hour 25 minutes", since a screen reader takes "m" for metres. */
export const spokenDuration = inHoursAndMinutes(
  (hours) => tCount('duration.spokenHours', hours),
  (minutes) => tCount('duration.spokenMinutes', minutes),
);

/** A sentence with its short durations put in words. */
export const spokenText = (text: string): string =>
  text.replace(/\b(\d+) ([hm])\b/g, (_, count: string, unit: string) =>
    tCount(unit === 'h' ? 'duration.spokenHours' : 'duration.spokenMinutes', Number(count)),
  );

/** "38 m left" or "+12 m over". */
export function countdownText(
  { isOver, marginMs }: Countdown,
  style: DurationStyle = durationText,
): string {
  if (marginMs === 0) return t('countdown.due');
  return t(isOver ? 'countdown.over' : 'countdown.left', { duration: style(marginMs) });
}

/** "Planned", or after an Extend "Planned (first 30 m)". */
export const plannedCaption = (session: Session, style: DurationStyle): string =>
  session.firstPlannedEnd
    ? t('record.plannedAndFirst', { first: style(firstEstimateMs(session)) })
    : t('record.planned');
