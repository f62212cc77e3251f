import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { spanOfDays } from '@/core/calendar';
import type { Day } from '@/core/days';
import { lengthOf, MINUTE } from '@/core/time';
import { gapsDuring } from '@/domain/sessions/gaps';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import type { SpanData } from '@/domain/userData';
import { openRecord } from '@/flows/navigation';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { shortWeekdayText, weekdayText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { categoryLook } from '@/theme/categoryLook';
import { addInGap } from './addInGap';
import { SpanRow, type SpanRowProps } from './SpanRow';

/** Shorter pauses would crowd the records out. */
const SHORTEST_LISTED_GAP_MS = 15 * MINUTE;

interface RibbonListProps {
  readonly data: SpanData;
  readonly days: readonly RibbonDay[];
  readonly initialDay: Day;
  readonly showsPlan: boolean;
}

/** All that the ribbon shows and does, a day at a time, for screen readers and the keyboard. */
export function RibbonList({ data, days, initialDay, showsPlan }: RibbonListProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const now = useThisMinute();
  const [listedDay, setListedDay] = useState(initialDay);
  const { lived = [], planned = [] } = days.find(({ day }) => day === listedDay) ?? {};

  const rows: (SpanRowProps & { id: string })[] = [
    ...(showsPlan ? planned : []).map((block) => ({
      id: block.id,
      span: block,
      title: t('ribbon.planItem', {
        name: categoryLook(data.categories, block.categoryId).name,
      }),
      leading: <Icon name="calendar-outline" size={22} color="soft" />,
    })),
    ...lived.map((block) => {
      const { name, slot } = categoryLook(data.categories, block.categoryId);
      return {
        id: block.id,
        span: block,
        title: name,
        leading: <SlotBadge slot={slot} />,
        onPress: () => openRecord(block.id),
      };
    }),
    ...gapsDuring(data.sessions, spanOfDays(listedDay, 1, zone), now)
      .filter((gap) => lengthOf(gap) >= SHORTEST_LISTED_GAP_MS)
      .map((gap) => ({
        id: String(gap.start),
        span: gap,
        title: t('ribbon.addSession'),
        color: 'action' as const,
        leading: <Icon name="add" size={22} color="action" />,
        onPress: () => addInGap(gap),
      })),
  ].sort((a, b) => a.span.start - b.span.start);

  return (
    <View style={tw`gap-2 pt-3`}>
      <ChipGroup label={t('ribbon.listedDay')}>
        {days.map(({ day }) => (
          <Chip
            key={day}
            label={shortWeekdayText(day)}
            aria-label={weekdayText(day)}
            isSelected={day === listedDay}
            onPress={() => setListedDay(day)}
            style={tw`min-w-11 px-1`}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {rows.map(({ id, ...row }) => (
          <SpanRow key={id} {...row} />
        ))}
        {rows.length === 0 && (
          <Text color="soft" style={tw`p-4`}>
            {t('ribbon.emptyDay')}
          </Text>
        )}
      </RowGroup>
    </View>
  );
}
