import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { spanOfDays } from '@/core/calendar';
import { lengthOf, MINUTE, type Span } from '@/core/time';
import { gapsDuring, suggestionIn } from '@/domain/sessions/gaps';
import type { RibbonDay } from '@/domain/statistics/ribbon';
import { openRecord } from '@/flows/navigation';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataDuring } from '@/hooks/useDataDuring';
import { useOpenNewRecord } from '@/hooks/useOpenNewRecord';
import { useTheme } from '@/hooks/useTheme';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import { timeRangeText } from '@/i18n/times';
import { categoryLook } from '@/theme/categoryLook';
import { LengthRow, type LengthRowProps } from '../LengthRow';

/** Shorter pauses would crowd the records out. */
const SHORTEST_LISTED_GAP_MS = 15 * MINUTE;

interface DayListProps {
  readonly blocks: RibbonDay;
  readonly showsPlan: boolean;
}

/** One day's plan items, records and gaps, in order. */
export function DayList({ blocks: { day, lived, planned }, showsPlan }: DayListProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const openNewRecord = useOpenNewRecord();
  const now = useThisMinute();
  const catalog = useData(({ categories }) => categories);
  const whole = spanOfDays(day, 1, local.zone);
  // All of them, since the time of a category that is left out is no gap.
  const sessions = useDataDuring(whole, (data) => data.sessions);

  const rows: (Omit<LengthRowProps, 'lengthMs'> & { id: string; span: Span })[] = [
    ...(showsPlan ? planned : []).map((block) => ({
      id: block.id,
      span: block,
      title: t('ribbon.planItem', { name: categoryName(catalog, block.categoryId) }),
      leading: <Icon name="calendar-outline" size={22} color="soft" />,
    })),
    ...lived.map((block) => {
      const { name, slot } = categoryLook(catalog, block.categoryId);
      return {
        id: block.id,
        span: block,
        title: name,
        leading: <SlotBadge slot={slot} />,
        onPress: () => openRecord(block.id),
      };
    }),
    ...(sessions ? gapsDuring(sessions, whole, now) : [])
      .filter((gap) => lengthOf(gap) >= SHORTEST_LISTED_GAP_MS)
      .map((gap) => ({
        id: String(gap.start),
        span: gap,
        title: t('ribbon.addSession'),
        color: 'action' as const,
        leading: <Icon name="add" size={22} color="action" />,
        onPress: () => openNewRecord(suggestionIn(gap)),
      })),
  ].sort((a, b) => a.span.start - b.span.start);

  return (
    <RowGroup>
      {rows.map(({ id, span, ...row }) => (
        <LengthRow
          key={id}
          detail={timeRangeText(span, local)}
          lengthMs={lengthOf(span)}
          {...row}
        />
      ))}
      {rows.length === 0 && (
        <Text color="soft" style={tw`p-4`}>
          {t('ribbon.emptyDay')}
        </Text>
      )}
    </RowGroup>
  );
}
