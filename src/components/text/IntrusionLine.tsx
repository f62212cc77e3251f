import type { ReactNode } from 'react';
import { MINUTE } from '@/core/time';
import type { Intrusion } from '@/domain/plan/restOfDay';
import { useItemTitle } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Text } from './Text';

export function IntrusionLine({ item, ms }: Intrusion): ReactNode {
  const { tw } = useTheme();
  const name = useItemTitle(item);
  return (
    <Text
      variant="small"
      weight="semibold"
      color="caution"
      numberOfLines={1}
      isTight
      style={tw`text-center`}
    >
      {ms > item.durationMin * MINUTE
        ? t('insights.runsThrough', { name })
        : t('insights.runsInto', { name, duration: ms })}
    </Text>
  );
}
