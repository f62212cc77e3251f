import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/controls/Touchable';
import { GroupLabel } from '@/components/GroupLabel';
import { RowGroup } from '@/components/RowGroup';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { spanOfDays } from '@/core/calendar';
import { lengthOf, overlapOf, type Span } from '@/core/time';
import { planItemsDuring, planItemSpan } from '@/domain/plan/planTimeline';
import { actualSpan } from '@/domain/sessions/session';
import { openRecord } from '@/flows/navigation';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase } from '@/i18n/durations';
import { spokenList, t } from '@/i18n/strings';
import { spanText } from '@/i18n/times';

interface Entry {
  readonly id: string;
  readonly categoryId: string;
  readonly note?: string | null;
  readonly span: Span;
}

function EntryRow({
  categoryId,
  note,
  span,
  onPress,
}: Entry & { readonly onPress: () => void }): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(categoryId);
  const times = spanText(span, useLocalClock());
  const length = lengthPhrase(lengthOf(span));
  return (
    <Touchable
      aria-label={spokenList(name, times, note, length)}
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-3 px-3 py-1.5`}
    >
      <SlotBadge slot={slot} size={26} />
      <View style={tw`flex-1`}>
        <Text variant="row" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="small">{times}</Text>
        {note ? (
          <Text variant="small" color="ink" numberOfLines={1}>
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="row">{length}</Text>
    </Touchable>
  );
}

interface EntryListProps {
  readonly kind: 'plan' | 'records';
  readonly entries: readonly Entry[];
  readonly onOpen: (id: string) => void;
}

function EntryList({ kind, entries, onOpen }: EntryListProps): ReactNode {
  return (
    <>
      <GroupLabel title={t(`dial.today.${kind}`)} />
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} {...entry} onPress={() => onOpen(entry.id)} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text color="soft">{t(`dial.today.${kind}None`)}</Text>
        </Card>
      )}
    </>
  );
}

/** Today's plan and records, which stand beside the dial where there is room. */
export const TodayLists = memo(function TodayLists(): ReactNode {
  const today = spanOfDays(useToday(), 1, useLocalClock().zone);
  const items = useDataNow(({ plan }) => planItemsDuring(plan, today));
  const records = useDataNow(({ sessions }) => sessions.finished.within(today));
  if (!items || !records) return null;
  return (
    <>
      <EntryList
        kind="plan"
        entries={items.map((item) => ({ ...item, note: item.label, span: planItemSpan(item) }))}
        onOpen={() => router.navigate('/plan')}
      />
      <EntryList
        kind="records"
        entries={records
          .map((record) => ({ ...record, span: actualSpan(record) }))
          .filter(({ span }) => overlapOf(span, today) > 0)
          .reverse()}
        onOpen={openRecord}
      />
    </>
  );
});
