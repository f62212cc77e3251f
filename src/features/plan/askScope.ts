import { onwardFrom } from '@/domain/plan/planTimeline';
import { followingItems } from '@/domain/plan/series';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { itemTitle } from '@/i18n/planWords';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { withDataDuring } from '@/state/loadData';
import { choose, type Question } from '@/state/questionStore';
import { dateTextNow } from './planWords';

/** How much of a series a change is for. */
export type Scope = 'single' | 'following';

/** Null if the user backs out. The last of a series needs no question. */
export async function askScope(
  app: App,
  item: SeriesItem,
  question: Pick<Question, 'title' | 'isDestructive'>,
): Promise<Scope | null> {
  const last = await withDataDuring(app, onwardFrom(app.now()), (data) =>
    followingItems(item, data, app.now()).at(-1),
  );
  if (!last) return 'single';
  const takesFollowing = await choose({
    ...question,
    icon: 'repeat-outline',
    text: t('series.scope.text', {
      name: itemTitle(item, app.data.getState().categories),
      date: dateTextNow(app, last.series.day),
    }),
    yes: t('series.scope.following'),
    no: t('series.scope.single'),
    neither: t('common.cancel'),
  });
  if (takesFollowing === null) return null;
  return takesFollowing ? 'following' : 'single';
}
