import { useMemo, type ReactNode } from 'react';
import type { RecordPart } from '@/domain/statistics/recordsDuring';
import { timeByNote } from '@/domain/statistics/timeByNote';
import { t } from '@/i18n/strings';
import { GrowingList, useFirstFew } from '../GrowingList';
import { LengthRow } from '../LengthRow';

/** Absent while no record has a note. */
export function NoteTotals({ parts }: { readonly parts: readonly RecordPart[] }): ReactNode {
  const totals = useMemo(() => timeByNote(parts), [parts]);
  const [shown, showMore] = useFirstFew(totals, 5);
  if (!totals.some(({ note }) => note)) return null;
  return (
    <GrowingList
      title={t('categoryPage.byNote')}
      moreLabel={t('categoryPage.moreNotes')}
      onMore={showMore}
    >
      {shown.map(({ note, actualMs }) => (
        <LengthRow
          key={note}
          title={note || t('categoryPage.noNote')}
          color={note ? 'ink' : 'soft'}
          lengthMs={actualMs}
        />
      ))}
    </GrowingList>
  );
}
