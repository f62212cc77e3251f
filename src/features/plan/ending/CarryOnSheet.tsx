import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Toggle } from '@/components/controls/Toggle';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RowGroup } from '@/components/RowGroup';
import { daysFrom, startOfWeek, weekdayIndex } from '@/core/days';
import { usualStartOf } from '@/domain/plan/planItem';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { useApp } from '@/hooks/useApp';
import { useLocalClock } from '@/hooks/useClock';
import { useFirstWeekday, useItemTitle } from '@/hooks/useData';
import { shortWeekdayText } from '@/i18n/dates';
import { dotted, listText, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { carryOnAndTell } from './carryOnAndTell';

interface SeriesRowProps {
  readonly last: SeriesItem;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

function SeriesRow({ last, ...toggle }: SeriesRowProps): ReactNode {
  const title = useItemTitle(last);
  const { day, weekdays } = last.series;
  const days = daysFrom(startOfWeek(day, useFirstWeekday()), 7)
    .filter((each) => weekdays.includes(weekdayIndex(each)))
    .map(shortWeekdayText);
  const detail = dotted(timeText(usualStartOf(last), useLocalClock()), listText(days));
  return <ListRow title={title} detail={detail} control={<Toggle label={title} {...toggle} />} />;
}

interface CarryOnSheetProps {
  /** The last items of the series that are running out. */
  readonly ending: readonly SeriesItem[];
  readonly onClose: () => void;
}

/** After a term, the gym goes on and the lectures do not. */
export function CarryOnSheet({ ending, onClose }: CarryOnSheetProps): ReactNode {
  const app = useApp();
  const [chosen, setChosen] = useState(ending);
  const choose = (last: SeriesItem, isOn: boolean): void =>
    setChosen(ending.filter((each) => (each === last ? isOn : chosen.includes(each))));

  function save(): void {
    void carryOnAndTell(app, ending, chosen);
    onClose();
  }

  return (
    <Sheet
      title={t('series.carryOn')}
      hint={t('series.several.hint')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <RowGroup>
        {ending.map((last) => (
          <SeriesRow
            key={last.id}
            last={last}
            isOn={chosen.includes(last)}
            onChange={(isOn) => choose(last, isOn)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
