import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useData } from './useData';

export const DOCK = { margin: 12, tabBar: 64, pill: 44, gap: 8 };

const offerHeightStore = createStore(() => 0);

export const setDockOfferHeight = (height: number): void => offerHeightStore.setState(height);

/** In a lower window, the pill and the offer together would leave little of the screen. */
const LEAST_HEIGHT_FOR_BOTH = 700;

export function useHasRoomForPill(): boolean {
  const isTall = useWindowDimensions().height >= LEAST_HEIGHT_FOR_BOTH;
  return useStore(offerHeightStore, (height) => isTall || height === 0);
}

/**
 * How much of a tab's bottom the floating tab bar covers. Where the timer's pill can show, so can
 * the offer to move the plan: the Dial tab has both of its own.
 */
export function useDockHeight({ hasPill = true } = {}): number {
  const { bottom } = useSafeAreaInsets();
  const hasRoom = useHasRoomForPill();
  const isPillShown = useData(({ sessions }) => hasPill && hasRoom && sessions.running !== null);
  const offer = useStore(offerHeightStore, (height) => (hasPill ? height : 0));
  return bottom + DOCK.margin + DOCK.tabBar + offer + (isPillShown ? DOCK.gap + DOCK.pill : 0);
}
