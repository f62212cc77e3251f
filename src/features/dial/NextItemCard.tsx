import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { fromIso, MINUTE } from '@/core/time';
import { isDue } from '@/domain/plan/planItem';
import type { PlanItem } from '@/domain/rows';
import { useClock, useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase } from '@/i18n/durations';
import { dotted, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

export function NextItemCard({ item }: { readonly item: PlanItem }): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(item.categoryId);
  const start = fromIso(item.start);
  const time = timeText(start, useLocalClock());
  const aheadMs = start - useThisMinute();
  const canStart = useClock((now) => isDue(item, now));

  return (
    <Card style={tw`flex-row items-center p-0 pr-2`}>
      <Touchable
        onPress={() => router.navigate('/plan')}
        style={tw`min-h-15 flex-1 flex-row items-center gap-3 py-2 pl-3 pr-1`}
      >
        <SlotBadge slot={slot} size={26} />
        <View style={tw`flex-1`}>
          <Text variant="row" numberOfLines={canStart ? 1 : undefined}>
            {canStart ? name : t('dial.next', { name, time })}
          </Text>
          <Text variant="small">
            {dotted(
              canStart && time,
              lengthPhrase(item.durationMin * MINUTE),
              !canStart && t('dial.startsIn', { duration: aheadMs }),
            )}
          </Text>
        </View>
        {!canStart && <Icon name="chevron-forward" size={18} color="soft" />}
      </Touchable>
      <StartNowButton item={item} />
    </Card>
  );
}
