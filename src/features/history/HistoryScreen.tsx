import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsButton } from '@/components/controls/SettingsButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { searchRecords, type RecordSearch } from '@/domain/sessions/recordSearch';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { t } from '@/i18n/strings';
import { RecordList } from './list/RecordList';
import { SearchPanel } from './SearchPanel';

const EVERYTHING: RecordSearch = { text: '' };

export function HistoryScreen(): ReactNode {
  const covered = useDockHeight();
  const finished = useData(({ sessions }) => sessions.finished);
  const categories = useData((data) => data.categories);
  const [search, setSearch] = useState<RecordSearch | null>(null);
  const applied = useDeferredValue(search ?? EVERYTHING);
  const found = useMemo(
    () => searchRecords(finished, applied, categories),
    [finished, applied, categories],
  );
  const hasRecords = finished.all.length > 0;

  const actions = (
    <>
      {(hasRecords || search) && (
        <IconButton
          icon={search ? 'close' : 'search'}
          label={t(search ? 'history.closeSearch' : 'history.search')}
          onPress={() => setSearch(search ? null : EVERYTHING)}
        />
      )}
      <IconButton
        icon="add"
        label={t('history.add')}
        onPress={() => router.navigate('/session/new')}
      />
      <SettingsButton />
    </>
  );

  return (
    <Screen title={t('tabs.history')} actions={actions}>
      {search && (
        <SearchPanel
          search={search}
          onChange={setSearch}
          foundCount={found === finished ? undefined : found.all.length}
        />
      )}
      {found.all.length > 0 ? (
        <RecordList key={JSON.stringify(applied)} listed={found} finished={finished} />
      ) : (
        <ScrollBody covered={covered}>
          <EmptyState text={t(hasRecords ? 'history.noMatch' : 'history.empty')}>
            <Button
              kind="tinted"
              label={t(hasRecords ? 'history.showAll' : 'history.toDial')}
              onPress={() => (hasRecords ? setSearch(null) : router.navigate('/'))}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
