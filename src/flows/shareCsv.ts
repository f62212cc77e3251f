import { spanOfPeriod, type Period } from '@/domain/period';
import { csvOf } from '@/domain/statistics/csv';
import { recordsOfPeriod } from '@/domain/statistics/recordsOfPeriod';
import type { SpanData } from '@/domain/userData';
import { t } from '@/i18n/strings';
import { zoneOf, type App } from '@/state/app';
import { withDataDuring } from '@/state/loadData';
import { showToast } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';

function fileNameOf({ unit, first, last }: Period): string {
  const dates = { day: first, week: `${first}-to-${last}`, month: first.slice(0, 7) };
  return `sweephand-${dates[unit]}.csv`;
}

async function share(app: App, period: Period, { sessions, categories }: SpanData): Promise<void> {
  const zone = zoneOf(app);
  const records = recordsOfPeriod(sessions, period, zone);
  if (records.length === 0) return showToast({ text: t('export.nothingStarts') });

  const text = csvOf(records, (id) => categoryLook(categories, id).name, zone);
  try {
    await app.services.sharing.shareText({ name: fileNameOf(period), text });
  } catch {
    showToast({
      text: t('export.failed'),
      action: { label: t('common.tryAgain'), run: () => void shareCsv(app, period) },
    });
  }
}

/** Opens the share sheet. Only a failure is reported, as the system never tells what came of it. */
export async function shareCsv(app: App, period: Period): Promise<void> {
  await withDataDuring(app, spanOfPeriod(period, zoneOf(app)), (data) => share(app, period, data));
}
