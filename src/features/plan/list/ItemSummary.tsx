import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { MINUTE } from '@/core/time';
import type { PlanItem } from '@/domain/rows';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { durationText } from '@/i18n/durations';
import { dotted } from '@/i18n/strings';

interface ItemSummaryProps {
  readonly item: PlanItem;
  readonly times: string;
  /** What became of it. */
  readonly outcome: string;
}

/** An item's colour, name and label, over its times and length. */
export function ItemSummary({ item, times, outcome }: ItemSummaryProps): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(item.categoryId);
  return (
    <View style={tw`flex-1 flex-row items-center gap-2.5`}>
      <SlotBadge slot={slot} size={26} />
      <View style={tw`flex-1`}>
        <Text variant="row">{dotted(name, item.label)}</Text>
        <Text variant="small">{dotted(times, durationText(item.durationMin * MINUTE))}</Text>
        {outcome ? (
          <Text variant="small" weight="semibold" color="ink">
            {outcome}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
