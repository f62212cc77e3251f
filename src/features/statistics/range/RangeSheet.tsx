import { useState, type ReactNode } from 'react';
import { CalendarSheet } from '@/components/calendar/CalendarSheet';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { Day } from '@/core/days';
import type { DateRange } from '@/domain/period';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { daysBetweenDates, FOLLOW_TODAY, paramsOfRange, paramsOfUnit } from './askedRange';
import type { ChangeRange } from './useRangeParams';

interface RangeSheetProps {
  readonly range: DateRange;
  readonly onChange: ChangeRange;
  readonly onClose: () => void;
}

/** A jump to a date, all time, or the days between two dates. */
export function RangeSheet({ range, onChange, onClose }: RangeSheetProps): ReactNode {
  const today = useToday();
  const [wantsTwo, setWantsTwo] = useState(range.unit === 'custom');
  const [first, setFirst] = useState<Day>();
  const nextOfTwo = first
    ? t('rangeSheet.pickLast', { date: dateText(first, today) })
    : t('rangeSheet.pickFirst');
  const hint = wantsTwo ? nextOfTwo : t('rangeSheet.pickOne');
  useAnnouncement(hint);

  function goTo(day: Day): void {
    if (range.unit === 'custom' || range.unit === 'all')
      onChange(paramsOfRange({ unit: 'day', first: day, last: day }));
    else onChange(day === today ? FOLLOW_TODAY : { date: day });
  }

  function pick(day: Day): void {
    if (wantsTwo && !first) return setFirst(day);
    if (first) onChange(paramsOfRange(daysBetweenDates(first, day)));
    else goTo(day);
    onClose();
  }

  function chooseAll(): void {
    onChange(paramsOfUnit('all'));
    onClose();
  }

  function switchKind(): void {
    setWantsTwo(!wantsTwo);
    setFirst(undefined);
  }

  return (
    <CalendarSheet
      title={t(wantsTwo ? 'rangeSheet.twoDates' : 'rangeSheet.oneDate')}
      hint={hint}
      chosen={first ? { first, last: first } : range}
      onPick={pick}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button kind="tinted" isCompact label={t('rangeSheet.all')} onPress={chooseAll} />
          <Button
            kind="tinted"
            isCompact
            label={t(wantsTwo ? 'rangeSheet.toOneDate' : 'rangeSheet.toTwoDates')}
            onPress={switchKind}
          />
        </ButtonRow>
      }
    />
  );
}
