import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useData } from './useData';

export const DOCK = { margin: 12, tabBar: 64, pill: 44, gap: 8 };

/** How much of a tab's bottom the floating tab bar covers, with the timer's pill where that shows. */
export function useDockHeight({ hasPill = true } = {}): number {
  const { bottom } = useSafeAreaInsets();
  const isPillShown = useData(({ sessions }) => hasPill && sessions.running !== null);
  return bottom + DOCK.margin + DOCK.tabBar + (isPillShown ? DOCK.gap + DOCK.pill : 0);
}
