import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  useWindowDimensions,
  type ListRenderItemInfo,
  type NativeScrollEvent,
} from 'react-native';
import { Loading } from '@/components/Loading';
import { Text } from '@/components/text/Text';
import type { Day } from '@/core/days';
import { historyLines, type HistoryLine, type HistorySource } from '@/domain/sessions/historyLines';
import { useLocalClock } from '@/hooks/useClock';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Line } from './Line';

/** In points, and a little less than any line is. */
const SHORTEST_LINE = 36;
/** A window's height for each line that it shows, with the title and the tab bar counted in. */
const ROOM_FOR_A_LINE = 78;
/** Around the one in view. Most visits never scroll, and pay for little that they do not see. */
const SCREENS_MOUNTED = { atFirst: 2.25, scrolling: 3.5 };

function keyOf(line: HistoryLine): string {
  if (line.kind === 'heading') return line.day;
  if (line.kind === 'gap') return String(line.start);
  return line.kind === 'record' ? line.record.id : `${line.record.id} ${line.start}`;
}

const isRow = (line?: HistoryLine): boolean => line !== undefined && line.kind !== 'heading';

interface RecordListProps extends Omit<HistorySource, 'zone'> {
  /** Given while the days before it are loading. */
  readonly firstDay?: Day;
  /** The day that a jump has put at the top. */
  readonly lastDay?: Day;
}

export const RecordList = memo(function RecordList({
  log,
  found,
  firstDay,
  lastDay,
}: RecordListProps): ReactNode {
  const { tw } = useTheme();
  const { zone } = useLocalClock();
  const covered = useDockHeight();
  const { height } = useWindowDimensions();
  // Each change works the lines out again, so there are only as many as scrolling has called for.
  const [calledFor, setCalledFor] = useState(0);
  const count = Math.max(height / SHORTEST_LINE, calledFor);
  const [screens, setScreens] = useState(SCREENS_MOUNTED.atFirst);
  const lines = useMemo(
    () => historyLines({ log, found, zone }, count, { first: firstDay, last: lastDay }),
    [log, found, zone, count, firstDay, lastDay],
  );

  const renderLine = useCallback(
    ({ item, index }: ListRenderItemInfo<HistoryLine>): ReactElement => (
      <Line
        line={item}
        log={log}
        isFirst={!isRow(lines[index - 1])}
        isLast={!isRow(lines[index + 1])}
      />
    ),
    [lines, log],
  );

  /** `onEndReached` would wait until the lines had run out, and a fling would show a blank. */
  function stayAhead({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const reach = contentOffset.y + SCREENS_MOUNTED.scrolling * layoutMeasurement.height;
    if (reach / SHORTEST_LINE > count) setCalledFor((2 * reach) / SHORTEST_LINE);
    setScreens(SCREENS_MOUNTED.scrolling);
  }

  const [top] = lines;
  const isLastDayEmpty = lastDay && (!top || keyOf(top) !== lastDay);
  return (
    <FlatList
      data={lines}
      keyExtractor={keyOf}
      renderItem={renderLine}
      ListHeaderComponent={
        isLastDayEmpty ? (
          <Text color="soft" style={tw`pb-2 pt-6 text-center`}>
            {t(found ? 'history.noMatchThatDay' : 'history.emptyDay')}
          </Text>
        ) : null
      }
      ListFooterComponent={firstDay ? <Loading /> : null}
      initialNumToRender={Math.ceil(height / ROOM_FOR_A_LINE)}
      windowSize={screens}
      onScroll={({ nativeEvent }) => stayAhead(nativeEvent)}
      // With the usual pauses of 50 ms, a fling would outrun the rows.
      scrollEventThrottle={1}
      updateCellsBatchingPeriod={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`px-4`, { paddingBottom: covered + 16 }]}
    />
  );
});
