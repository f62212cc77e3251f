import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { CloseButton } from '@/components/controls/CloseButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/frame/Screen';
import { Loading } from '@/components/Loading';
import { useAllData } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { RecordEditor } from './editor/RecordEditor';

/** Whatever the id in the address stands for: a record, the running timer or nothing. */
export function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const { running, finished } = useAllData((data) => data.sessions) ?? {};
  const stored = useMemo(() => finished?.all.findLast((each) => each.id === id), [finished, id]);
  // A deleted record stays in view: while the screen slides away, or with what was typed into it.
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);

  if (!finished) return <Loading />;
  if (lastSeen && lastSeen.id === id) return <RecordEditor key={lastSeen.id} record={lastSeen} />;
  if (running && running.id === id) return <Redirect href="/timer" />;
  return (
    <Screen title={t('record.missingTitle')} actions={<CloseButton />}>
      <EmptyState text={t('record.missing')}>
        <Button
          kind="tinted"
          label={t('record.toHistory')}
          onPress={() => router.dismissTo('/history')}
        />
      </EmptyState>
    </Screen>
  );
}
