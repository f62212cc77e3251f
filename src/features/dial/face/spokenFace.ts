import type { LocalClock } from '@/core/localClock';
import type { Span } from '@/core/time';
import type { FaceRows } from '@/domain/dial/face';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { actualSpan } from '@/domain/sessions/session';
import { categoryName } from '@/i18n/categoryName';
import { spokenList, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

/** A label cannot be skimmed. History and the plan's list have the rest. */
const MOST_NAMED = 3;

/** What a screen reader says of the dial: what it is, and the arcs nearest the hand. */
export function spokenFace({ records, items, categories }: FaceRows, local: LocalClock): string {
  const arcText = (categoryId: string, { start, end }: Span): string =>
    t('dial.arcSpoken', {
      name: categoryName(categories, categoryId),
      start: timeText(start, local),
      end: timeText(end, local),
    });
  const lived = records
    .slice(-MOST_NAMED)
    .map((each) => arcText(each.categoryId, actualSpan(each)));
  const coming = items
    .slice(0, MOST_NAMED)
    .map((each) => arcText(each.categoryId, planItemSpan(each)));

  return [
    t('dial.face'),
    lived.length > 0 && t('dial.recordsSpoken', { list: spokenList(...lived) }),
    coming.length > 0 && t('dial.planSpoken', { list: spokenList(...coming) }),
  ]
    .filter(Boolean)
    .join(' ');
}
