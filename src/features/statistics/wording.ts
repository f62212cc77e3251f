import { floorToMinute, MINUTE } from '@/core/time';
import type { Baseline } from '@/domain/statistics/comparison';
import type { TargetStanding } from '@/domain/statistics/targetStanding';
import { msOverPlan, type Total } from '@/domain/statistics/totals';
import { monthNameText, yearText } from '@/i18n/dates';
import type { Words } from '@/i18n/phrase';
import { dotted, t } from '@/i18n/strings';

function sideOfPlan(over: number): 'over' | 'under' | 'onPlan' {
  if (over === 0) return 'onPlan';
  return over > 0 ? 'over' : 'under';
}

/** It follows another fact, and goes to the next line whole. */
export const driftText = (percentOver: number): string =>
  t(`estimates.usually.${sideOfPlan(percentOver)}`, { percent: Math.abs(percentOver) }).replace(
    / /g,
    '\u00A0',
  );

/** Beside time that was added by hand, it says which sessions the margin is about. */
export function marginWords(total: Total): Words {
  const over = msOverPlan(total);
  const subject = total.unplannedMs > 0 ? 'timedRan' : 'margin';
  return t(`statistics.${subject}.${sideOfPlan(over)}`, { duration: Math.abs(over) });
}

export const plannedWords = ({ plannedMs }: Total): Words | false =>
  plannedMs > 0 && t('statistics.plannedLength', { duration: plannedMs });

/** "6 h more than November". It compares whole minutes, as the two ranges show them. */
export function changeWords(actualMs: number, beforeMs: number, baseline: Baseline): Words {
  const { unit, first, isCut } = baseline;
  const change = floorToMinute(actualMs) - floorToMinute(beforeMs);
  const side = change === 0 ? 'same' : change > 0 ? 'more' : 'less';
  return t(`change.${unit}.${isCut ? 'soFar' : 'whole'}.${side}`, {
    duration: Math.abs(change),
    name: unit === 'year' ? yearText(first) : monthNameText(first),
  });
}

/** A figure such as "38 of 52", and the small print that goes with it. */
export function targetWords(standing: TargetStanding): { value: Words; label: Words } {
  const { bound, minutes } = standing.target;
  const duration = minutes * MINUTE;
  if ('weekCount' in standing) {
    const { metCount: met, weekCount: count } = standing;
    return {
      value: t('standing.share', { met, count }),
      label: t(`standing.weeks.${bound}`, { count, duration }),
    };
  }
  const { aboveMs, isMet, hasEnded } = standing.week;
  const outcome = isMet ? 'met' : 'missed';
  return {
    value: t(`standing.${bound}.${hasEnded ? 'ended' : 'running'}.${outcome}`, {
      duration: Math.abs(aboveMs),
    }),
    label: t(`standing.${bound}`, { duration }),
  };
}

/** The same as one line: "38 of 52 weeks reached 9 h". */
export function targetLine(standing: TargetStanding): Words {
  if ('week' in standing) {
    const { value, label } = targetWords(standing);
    return dotted(label, value);
  }
  const { target, metCount: met, weekCount: count } = standing;
  return t(`standing.line.${target.bound}`, { met, count, duration: target.minutes * MINUTE });
}
