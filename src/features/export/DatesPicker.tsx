import { useState, type ReactNode } from 'react';
import { CalendarSheet } from '@/components/calendar/CalendarSheet';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Chip } from '@/components/controls/Chip';
import type { Day } from '@/core/days';
import type { Days } from '@/domain/period';
import { shortDateWithYearText } from '@/i18n/dates';
import { t } from '@/i18n/strings';

const ENDS = ['first', 'last'] as const;

interface DatesPickerProps {
  readonly days: Days;
  readonly onChange: (days: Days) => void;
}

export function DatesPicker({ days, onChange }: DatesPickerProps): ReactNode {
  const [openEnd, setOpenEnd] = useState<keyof Days | null>(null);

  function pick(end: keyof Days, day: Day): void {
    const picked = { ...days, [end]: day };
    onChange(picked.first <= picked.last ? picked : { first: day, last: day });
    setOpenEnd(null);
  }

  return (
    <>
      <ButtonRow>
        {ENDS.map((end) => (
          <Chip
            key={end}
            label={t(`export.${end}.chosen`, { date: shortDateWithYearText(days[end]) })}
            onPress={() => setOpenEnd(end)}
          />
        ))}
      </ButtonRow>
      {openEnd && (
        <CalendarSheet
          title={t(`export.${openEnd}`)}
          chosen={{ first: days[openEnd], last: days[openEnd] }}
          onPick={(day) => pick(openEnd, day)}
          onClose={() => setOpenEnd(null)}
        />
      )}
    </>
  );
}
