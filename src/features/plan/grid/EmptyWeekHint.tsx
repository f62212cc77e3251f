import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { CopyOffer, type CopyOfferProps } from '../CopyOffer';
import { useIsWeekEmpty } from '../usePlan';

/** Floats over a grid with nothing on it, and lets taps through to it. */
export function EmptyWeekHint({ firstDay, onCopy }: CopyOfferProps): ReactNode {
  const { tw } = useTheme();
  if (!useIsWeekEmpty(firstDay)) return null;
  return (
    <View
      pointerEvents="box-none"
      style={tw`absolute inset-0 items-center justify-center gap-2 px-4 pt-11`}
    >
      <View pointerEvents="none" style={tw`outlined floating rounded-card px-4 py-3`}>
        <Text variant="row" style={tw`text-center`}>
          {t('plan.emptyGrid')}
        </Text>
      </View>
      <CopyOffer firstDay={firstDay} onCopy={onCopy} />
    </View>
  );
}
