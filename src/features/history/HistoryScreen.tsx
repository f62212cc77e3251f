import { router } from 'expo-router';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { CalendarSheet } from '@/components/calendar/CalendarSheet';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { Loading } from '@/components/Loading';
import { instantAt } from '@/core/calendar';
import type { Day } from '@/core/days';
import { searchRecords, type RecordSearch } from '@/domain/sessions/recordSearch';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { useOpenNewRecord } from '@/hooks/useOpenNewRecord';
import { t } from '@/i18n/strings';
import { DayPager } from './DayPager';
import { RecordList } from './list/RecordList';
import { SwipeArea } from './list/SwipeArea';
import { SearchPanel } from './SearchPanel';
import { useListedSessions, type ListedSessions } from './useListedSessions';

const EVERYTHING: RecordSearch = { text: '' };
const NOON = 12 * 60;

interface Jump {
  /** Left out for today. */
  readonly day?: Day;
  /** So that a second jump to the same day returns to the top too. */
  readonly number: number;
}

export const HistoryScreen = (): ReactNode => <HistoryOf {...useListedSessions()} />;

const HistoryOf = memo(function HistoryOf({ log, firstDay }: ListedSessions): ReactNode {
  const covered = useDockHeight();
  const openNewRecord = useOpenNewRecord();
  const today = useToday();
  const { zone } = useLocalClock();
  const categories = useData((data) => data.categories);
  const [search, setSearch] = useState<RecordSearch | null>(null);
  const [jump, setJump] = useState<Jump>({ number: 0 });
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const applied = useDeferredValue(search ?? EVERYTHING);
  const finished = log?.finished;
  const listed = useMemo(
    () => finished && searchRecords(finished, applied, categories),
    [finished, applied, categories],
  );
  const found = listed === finished ? undefined : listed;
  const hasRecords = Boolean(finished?.all.length);
  const needsOlderDays = firstDay !== undefined && (found !== undefined || jump.day !== undefined);

  function jumpTo(day: Day): void {
    setJump({ day: day < today ? day : undefined, number: jump.number + 1 });
    setIsChoosingDay(false);
  }

  const changeSearch = useCallback((next: RecordSearch | null): void => {
    setSearch(next);
    // What a search counts must all be in the list.
    setJump((last) => (last.day ? { number: last.number + 1 } : last));
  }, []);

  const add = (): void =>
    openNewRecord({
      categoryId: search?.categoryId,
      end: jump.day ? instantAt({ day: jump.day, minute: NOON }, zone) : undefined,
    });

  const actions = (
    <>
      {hasRecords && (
        <IconButton
          icon="calendar-outline"
          label={t('history.jump')}
          onPress={() => setIsChoosingDay(true)}
        />
      )}
      {(hasRecords || search) && (
        <IconButton
          icon={search ? 'close' : 'search'}
          label={t(search ? 'history.closeSearch' : 'history.search')}
          onPress={() => changeSearch(search ? null : EVERYTHING)}
        />
      )}
      <IconButton icon="add" label={t('history.add')} onPress={add} />
    </>
  );

  return (
    <Screen title={t('tabs.history')} actions={actions}>
      {search && (
        <SearchPanel
          search={search}
          onChange={changeSearch}
          found={needsOlderDays ? undefined : found?.all}
        />
      )}
      {jump.day && <DayPager day={jump.day} onChange={jumpTo} />}
      {!log || !listed || needsOlderDays ? (
        <Loading />
      ) : listed.all.length > 0 ? (
        <SwipeArea>
          <RecordList
            key={JSON.stringify([applied, jump])}
            log={log}
            found={found}
            firstDay={firstDay}
            lastDay={jump.day}
          />
        </SwipeArea>
      ) : (
        <ScrollBody covered={covered}>
          <EmptyState text={t(hasRecords ? 'history.noMatch' : 'history.empty')}>
            <Button
              kind="tinted"
              label={t(hasRecords ? 'history.showAll' : 'history.toDial')}
              onPress={() => (hasRecords ? changeSearch(null) : router.navigate('/'))}
            />
          </EmptyState>
        </ScrollBody>
      )}
      {isChoosingDay && (
        <CalendarSheet
          title={t('history.jump')}
          chosen={{ first: jump.day ?? today, last: jump.day ?? today }}
          onPick={jumpTo}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </Screen>
  );
});
