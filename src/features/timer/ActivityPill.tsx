import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/Text';
import type { RunningSession } from '@/domain/rows';
import { useCategoryLook } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';

export function ActivityPill({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(session.categoryId);
  return (
    <View style={tw`outlined min-h-11 max-w-full flex-row items-center gap-2 rounded-full px-3`}>
      <SlotBadge slot={slot} />
      <Text weight="semibold" numberOfLines={1} style={tw`shrink`}>
        {name}
      </Text>
    </View>
  );
}
