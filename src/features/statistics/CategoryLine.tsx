import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryLook } from '@/theme/categoryLook';

interface CategoryLineProps {
  readonly category: CategoryLook;
  readonly children: ReactNode;
}

/** A category with its figures at the right, or under it when the name leaves no room. */
export function CategoryLine({ category, children }: CategoryLineProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end gap-x-2`}>
      <View style={tw`max-w-full grow flex-row items-center gap-2`}>
        <SlotBadge slot={category.slot} />
        <Text variant="row" style={tw`shrink`}>
          {category.name}
        </Text>
      </View>
      {children}
    </View>
  );
}
