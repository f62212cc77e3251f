import { spanOfPeriod, type DateRange } from '@/domain/period';
import { writeCsv } from '@/domain/statistics/csv';
import { onlyCategory } from '@/domain/statistics/narrowed';
import { recordsNear } from '@/domain/statistics/recordsDuring';
import { recordsOfPeriod } from '@/domain/statistics/recordsOfPeriod';
import type { SpanData } from '@/domain/userData';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { zoneOf, type App } from '@/state/app';
import { withDataDuring } from '@/state/loadData';
import { showToast } from '@/state/toastStore';
import { shareFile } from './shareFile';

function datesOf({ unit, first, last }: DateRange): string {
  if (unit === 'year') return first.slice(0, 4);
  if (unit === 'month') return first.slice(0, 7);
  return first === last ? first : `${first}-to-${last}`;
}

/** Only a name's letters and digits, since "R&D / 2027" is no file name. */
const fileNameOf = (range: DateRange, categoryName = ''): string =>
  [
    'sweephand',
    ...(categoryName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []),
    `${datesOf(range)}.csv`,
  ].join('-');

async function share(
  app: App,
  range: DateRange,
  data: SpanData,
  categoryId?: string,
): Promise<void> {
  const { sessions, categories } = categoryId ? onlyCategory(data, categoryId) : data;
  const name = fileNameOf(range, categoryId && categoryName(categories, categoryId));
  const zone = zoneOf(app);
  const records = recordsOfPeriod(sessions, range, zone);
  if (records.length === 0) return showToast({ text: t('export.nothingStarts') });

  const nearby = recordsNear(sessions, spanOfPeriod(range, zone));
  const nameOf = (id: string): string => categoryName(categories, id);
  await shareFile(app, {
    name,
    kind: 'table',
    write: (append) => writeCsv(records, { nearby, nameOf, zone }, append),
    tryAgain: () => void shareCsv(app, range, categoryId),
  });
}

export async function shareCsv(app: App, range: DateRange, categoryId?: string): Promise<void> {
  await withDataDuring(app, spanOfPeriod(range, zoneOf(app)), (data) =>
    share(app, range, data, categoryId),
  );
}
