import { HOUR, MINUTE } from '@/core/time';
import type { Session } from '@/domain/rows';
import { firstEstimateMs, type Countdown } from '@/domain/sessions/session';
import type { Phrase, Words } from './phrase';
import { t, translator } from './strings';

/** Shown as "45 m", "2 h" or "1 h 25 m", rounded down, and spoken as "1 hour 25 minutes". */
export const lengthPhrase = (ms: number): Phrase => translator().lengthPhrase(ms);

export const durationText = (ms: number): string => lengthPhrase(ms).shown;

export const spokenDuration = (ms: number): string => lengthPhrase(ms).spoken;

export const timeLeftPhrase = (ms: number): Phrase =>
  t('countdown.left', { duration: ms, count: Math.floor(ms / (ms < HOUR ? MINUTE : HOUR)) });

/** "38 m left" or "+12 m over". */
export function countdownWords({ isOver, marginMs }: Countdown): Words {
  if (marginMs === 0) return t('countdown.due');
  return isOver ? t('countdown.over', { duration: marginMs }) : timeLeftPhrase(marginMs);
}

/** "Planned", or after an Extend "Planned (first 30 m)". */
export const plannedCaption = (session: Session): Words =>
  session.firstPlannedEnd
    ? t('record.plannedAndFirst', { first: firstEstimateMs(session) })
    : t('record.planned');
