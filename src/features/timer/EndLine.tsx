import type { ReactNode } from 'react';
import { Text } from '@/components/text/Text';
import { fromIso } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';

/** The planned end while it is still to come, for a screen whose planned times take a scroll. */
export function EndLine({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const end = fromIso(session.plannedEnd);
  const time = useClock((now, local) => (now < end ? timeAndDayText(end, now, local) : null));
  if (!time) return null;
  return (
    <Text variant="small" weight="semibold" numberOfLines={1} isTight style={tw`text-center`}>
      {t('timer.ends', { time })}
    </Text>
  );
}
