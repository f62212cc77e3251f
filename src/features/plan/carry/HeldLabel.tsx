import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NameAndFacts } from '@/components/text/NameAndFacts';
import { useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { itemTitle } from '@/i18n/planWords';
import { t } from '@/i18n/strings';
import { itemTimeSpan } from '../itemTime';
import { weekdayAndSpanText } from '../planWords';
import type { Carrier } from './carrier';

/** The times of what is being carried. It covers its parent, above the grid and clear of the finger. */
export function HeldLabel({ carrier }: { readonly carrier: Carrier }): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const held = useStore(carrier.held);
  const categories = useData((data) => data.categories);
  if (!held) return null;

  return (
    <View testID="held-label" style={tw`absolute inset-0 items-center justify-center bg-page px-4`}>
      <NameAndFacts
        name={held.item ? itemTitle(held.item, categories) : t('plan.newTitle')}
        facts={weekdayAndSpanText(itemTimeSpan(held), local)}
        weight="bold"
        isTight
      />
    </View>
  );
}
