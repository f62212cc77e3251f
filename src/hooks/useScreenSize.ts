import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const NARROW = 360;
const LOW = 510;

export const useIsNarrowScreen = (): boolean => useWindowDimensions().width < NARROW;

/** Between the system's bars, the Dial tab has no room for a caption, the dial, chips and a card. */
export function useIsLowScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < LOW;
}
