import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { sum } from '@/core/numbers';
import type { FinishedSession } from '@/domain/rows';
import { actualMsOf } from '@/domain/sessions/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { spokenList, t } from '@/i18n/strings';

interface FoundTotalProps {
  /** Left out while nothing narrows the list. */
  readonly found?: readonly FinishedSession[];
}

/** How many records a search found, and the time that they add up to. */
export const FoundTotal = memo(function FoundTotal({ found }: FoundTotalProps): ReactNode {
  const { tw } = useTheme();
  const lengths = found?.map(actualMsOf) ?? [];
  const count = t('common.records', { count: lengths.length });
  const total = t('history.total', { duration: sum(lengths) });
  const label = spokenList(count, lengths.length > 0 && total);
  useAnnouncement(found && label);
  if (lengths.length === 0) return null;

  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={tw`flex-row flex-wrap justify-between gap-x-3 px-5 pt-1`}
    >
      <Text variant="row" isTight>
        {count}
      </Text>
      <Text variant="row" weight="bold" isTight>
        {total.shown}
      </Text>
    </View>
  );
});
