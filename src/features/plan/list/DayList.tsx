import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import { GroupLabel } from '@/components/GroupLabel';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { dayOf } from '@/core/calendar';
import type { Day } from '@/core/days';
import { lengthOf } from '@/core/time';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { dayTitle, weekdayText } from '@/i18n/dates';
import { spokenDuration } from '@/i18n/durations';
import { dotted, spokenList } from '@/i18n/strings';
import { spanText } from '@/i18n/times';
import { categoryLook } from '@/theme/categoryLook';
import { itemTimeOf, type ItemTime } from '../itemTime';
import { weekdayAndSpanText } from '../planWords';
import { useDaysAsLived } from '../usePlan';
import { ItemSummary } from './ItemSummary';
import { outcomeWords } from './outcomeWords';

interface DayListProps {
  readonly day: Day;
  readonly onEdit: (itemTime: ItemTime) => void;
}

/** A day's items as rows. One that began the night before says so. */
export function DayList({ day, onEdit }: DayListProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const title = dayTitle(day, useToday());
  const categories = useData((data) => data.categories);
  const { items, sessions } = useDaysAsLived(day, 1);
  if (items.length === 0) return null;

  return (
    <>
      <GroupLabel title={title} />
      <RowGroup role="list" aria-label={title}>
        {items.map((judged) => {
          const { item } = judged;
          const { name } = categoryLook(categories, item.categoryId);
          const outcome = outcomeWords(judged, sessions, categories, local);
          const span = planItemSpan(item);
          const startDay = dayOf(span.start, local.zone);
          const timesText = startDay === day ? spanText : weekdayAndSpanText;
          return (
            <View key={item.id} role="listitem">
              <Touchable
                aria-label={spokenList(
                  name,
                  item.label,
                  spanText(span, local),
                  weekdayText(startDay),
                  spokenDuration(lengthOf(span)),
                  ...outcome,
                )}
                onPress={() => onEdit(itemTimeOf(item))}
                style={tw`min-h-14 flex-row items-center gap-2 px-3 py-2`}
              >
                <ItemSummary
                  item={item}
                  times={timesText(span, local)}
                  outcome={dotted(...outcome)}
                />
                <Icon name="chevron-forward" size={18} color="soft" />
              </Touchable>
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}
