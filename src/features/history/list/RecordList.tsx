import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { dayOf, spanOfDays } from '@/core/calendar';
import { fromIso } from '@/core/time';
import type { FinishedSession } from '@/domain/rows';
import { clashOf } from '@/domain/sessions/occupancy';
import { actualMsDuring } from '@/domain/statistics/totals';
import type { Timeline } from '@/domain/timeline';
import { useLocalClock } from '@/hooks/useClock';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { DayHeading } from './DayHeading';
import { RecordRow } from './RecordRow';

/** The list keeps a layout for each item that it is given, so it gets more only near its end. */
const FIRST_REACH = 200;
const SCREENS_AHEAD = 6;

interface RecordListProps {
  readonly listed: Timeline<FinishedSession>;
  /** Every record, since one that a search hides can still overlap one that it shows. */
  readonly finished: Timeline<FinishedSession>;
}

/** Newest first. A row finds its place in its day from its neighbours, so nothing is grouped ahead. */
export const RecordList = memo(function RecordList({
  listed,
  finished,
}: RecordListProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const covered = useDockHeight();
  const [reach, setReach] = useState(FIRST_REACH);
  const records = useMemo(() => listed.all.slice(-reach).reverse(), [listed, reach]);

  function renderItem({ item, index }: ListRenderItemInfo<FinishedSession>): ReactElement {
    const day = dayOf(fromIso(item.actualStart), zone);
    const isSameDay = (other?: FinishedSession): boolean =>
      other !== undefined && dayOf(fromIso(other.actualStart), zone) === day;
    const [above, below] = [records[index - 1], records[index + 1]];
    const isFirst = !isSameDay(above);
    return (
      <View style={tw`px-4`}>
        {isFirst && (
          <DayHeading day={day} totalMs={actualMsDuring(listed, spanOfDays(day, 1, zone))} />
        )}
        <RecordRow
          record={item}
          isFirst={isFirst}
          isLast={!isSameDay(below)}
          isOverlapping={clashOf(item, finished) !== undefined}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={5}
      onEndReached={() => reach < listed.all.length && setReach(reach * 2)}
      onEndReachedThreshold={SCREENS_AHEAD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: covered + 16 }}
    />
  );
});
