import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { StartNowButton } from '@/components/controls/StartNowButton';
import { fromIso } from '@/core/time';
import { nearestStartable } from '@/domain/plan/verdicts';
import { openTimer } from '@/flows/navigation';
import { useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';
import { timeText } from '@/i18n/times';
import { toastStore } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';
import { ItemSummary } from './ItemSummary';
import { spokenItem } from './planWords';

/** A toast appears where the card rests, so the card rises over the grid to stay in reach. */
const ABOVE_TOAST = { transform: [{ translateY: -62 }] };

/** The item that is due, whichever week is on show. */
export function DueCard(): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const categories = useData((data) => data.categories);
  const item = useDataNow(nearestStartable);
  const hasToast = useStore(toastStore, ({ message }) => message !== null);
  if (!item) return null;

  const { name } = categoryLook(categories, item.categoryId);
  return (
    <Card
      style={[
        tw`mx-3 mt-2 flex-row items-center gap-2 py-1.5 pl-3 pr-1.5`,
        hasToast && [tw`floating`, ABOVE_TOAST],
      ]}
    >
      <View
        accessible
        role="group"
        aria-label={spokenItem(item, { name, isStarted: false }, local)}
        style={tw`flex-1 flex-row`}
      >
        <ItemSummary item={item} times={timeText(fromIso(item.start), local)} isTight />
      </View>
      <StartNowButton item={item} onStarted={openTimer} />
    </Card>
  );
}
