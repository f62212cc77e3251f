import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Day } from '@/core/days';
import { nearestStartable } from '@/domain/plan/verdicts';
import { useDataNow } from '@/hooks/useDataNow';
import { CarryOnCard } from './CarryOnCard';
import { WeekTargets } from './WeekTargets';

/** On a shorter screen, a second card beside the due item's would leave no room for the week. */
const TWO_CARDS_HEIGHT = 700;

/** What stands above the week's items. */
export function WeekOverview({ firstDay }: { readonly firstDay: Day }): ReactNode {
  const isShort = useWindowDimensions().height < TWO_CARDS_HEIGHT;
  const isCrowded = useDataNow((data, now) => isShort && nearestStartable(data, now) !== undefined);
  return (
    <>
      <WeekTargets firstDay={firstDay} />
      {!isCrowded && <CarryOnCard />}
    </>
  );
}
