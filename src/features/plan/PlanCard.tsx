import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DueCard } from '@/components/offers/DueCard';
import { TravelCard } from '@/components/offers/TravelCard';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { nearestStartable } from '@/domain/plan/verdicts';
import { actFromOutside } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useDataNow } from '@/hooks/useDataNow';
import { useIsTravelOffered } from '@/hooks/useIsTravelOffered';
import { useShiftOffer } from '@/hooks/useShiftOffer';
import { useTheme } from '@/hooks/useTheme';
import { toastStore } from '@/state/toastStore';
import { CarryOnCard } from './ending/CarryOnCard';
import { CarryOnSheet } from './ending/CarryOnSheet';
import { useEndingSeries } from './usePlan';

/** A toast appears where the card rests, so the card rises over the grid to stay in reach. */
const ABOVE_TOAST = { transform: [{ translateY: -62 }] };

/** The one card under the week. It waits while the tab bar carries an offer to move the plan. */
export function PlanCard(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const shift = useShiftOffer();
  const isTravelOffered = useIsTravelOffered();
  const due = useDataNow(nearestStartable);
  const [ending, ...alsoEnding] = useEndingSeries();
  const [choices, setChoices] = useState<readonly SeriesItem[] | null>(null);
  const hasToast = useStore(toastStore, ({ message }) => message !== null);
  const card =
    (isTravelOffered && <TravelCard />) ||
    (due && (
      <DueCard item={due} onStart={(plan) => void actFromOutside(app, { type: 'start', plan })} />
    )) ||
    // With a key, the next offer's buttons are new ones, which a double tap does not reach.
    (ending && (
      <CarryOnCard
        key={ending.series.id}
        first={ending}
        others={alsoEnding}
        onChoose={setChoices}
      />
    ));
  return (
    <>
      {card && !shift && (
        <View style={[tw`mx-3 mt-2 rounded-card`, hasToast && [tw`floating`, ABOVE_TOAST]]}>
          {card}
        </View>
      )}
      {choices && <CarryOnSheet ending={choices} onClose={() => setChoices(null)} />}
    </>
  );
}
