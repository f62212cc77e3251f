import { AccessibilityInfo, Platform, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const LARGE_TEXT_SCALE = 1.5;

const useHasScreenReader = create<boolean>((set) => {
  // A browser cannot tell, and always answers yes.
  if (Platform.OS !== 'web') void AccessibilityInfo.isScreenReaderEnabled().then(set);
  AccessibilityInfo.addEventListener('screenReaderChanged', set);
  return false;
});

/** Whether the week should open as a list: the grid's small print neither speaks well nor grows. */
export function usePrefersList(): boolean {
  const { fontScale } = useWindowDimensions();
  return useHasScreenReader() || fontScale >= LARGE_TEXT_SCALE;
}
