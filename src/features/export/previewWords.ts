import { contentsOf, THINGS } from '@/domain/files/contents';
import type { Row } from '@/domain/rows';
import { listText, t } from '@/i18n/strings';

const LINES_NAMED = 12;

/** "Lines 4, 9, 12", or the first few and how many more. */
export function linesText(numbers: readonly number[]): string {
  const lines = listText(numbers.slice(0, LINES_NAMED));
  const more = numbers.length - LINES_NAMED;
  return more > 0
    ? t('import.linesAndMore', { lines, count: more })
    : t('import.lines', { lines, count: numbers.length });
}

/** "120 records, 3 categories, settings". Empty if a user would see none of the rows. */
export function contentsText(rows: readonly Row[]): string {
  const contents = contentsOf(rows);
  return listText(
    THINGS.filter((thing) => contents[thing] > 0).map((thing) =>
      thing === 'timers' || thing === 'settings'
        ? t(`files.${thing}`)
        : t(`files.${thing}`, { count: contents[thing] }),
    ),
  );
}
