import { addDays } from '@/core/days';
import { SERIES_DAYS } from '@/domain/plan/series';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { itemTitle } from '@/i18n/planWords';
import { t } from '@/i18n/strings';
import { settleEndings } from '@/state/actions/seriesActions';
import type { App } from '@/state/app';
import { whenLoaded } from '@/state/loadData';
import { offerUndo } from '@/state/toastStore';
import { dateTextNow } from '../planWords';

/** Takes each series' last item, in order. Those that are not `chosen` end. */
export async function carryOnAndTell(
  app: App,
  ending: readonly SeriesItem[],
  chosen: readonly SeriesItem[],
): Promise<void> {
  const undo = settleEndings(await whenLoaded(app), ending, chosen);
  const last = chosen.at(-1) ?? ending.at(-1);
  if (!undo || !last) return;
  const name = itemTitle(last, app.data.getState().categories);
  const date = dateTextNow(app, addDays(last.series.day, chosen.length > 0 ? SERIES_DAYS : 0));
  const ends =
    ending.length > 1 ? t('series.several.ending', { date }) : t('series.ends', { name, date });
  offerUndo(chosen.length > 0 ? t('series.carriedOn', { date }) : ends, undo);
}
