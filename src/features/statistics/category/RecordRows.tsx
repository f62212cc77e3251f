import type { ReactElement, ReactNode } from 'react';
import { dayOf } from '@/core/calendar';
import { lengthOf } from '@/core/time';
import { actualSpan } from '@/domain/sessions/session';
import type { RecordPart } from '@/domain/statistics/recordsDuring';
import { openRecord } from '@/flows/navigation';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { dayTitle } from '@/i18n/dates';
import { dotted, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { GrowingList, useFirstFew } from '../GrowingList';
import { LengthRow } from '../LengthRow';

/** Latest first. One that crosses the range's edge shows its part, so that the rows add up. */
export function RecordRows({ parts }: { readonly parts: readonly RecordPart[] }): ReactNode {
  const local = useLocalClock();
  const today = useToday();
  const [shown, showMore] = useFirstFew([...parts].reverse(), 10);

  function rowOf(part: RecordPart): ReactElement {
    const { id, note } = part.record;
    const whole = actualSpan(part.record);
    const isCut = lengthOf(part) < lengthOf(whole);
    return (
      <LengthRow
        key={id}
        title={dayTitle(dayOf(whole.start, local.zone), today)}
        detail={dotted(spanText(whole, local), isCut && t('categoryPage.partly'), note)}
        lengthMs={lengthOf(part)}
        onPress={() => openRecord(id)}
      />
    );
  }

  return (
    <GrowingList
      title={t('categoryPage.records')}
      moreLabel={t('categoryPage.moreRecords')}
      onMore={showMore}
    >
      {shown.map(rowOf)}
    </GrowingList>
  );
}
