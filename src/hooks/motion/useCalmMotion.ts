import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the system asks for reduced motion. */
export const useCalmMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
