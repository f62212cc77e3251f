import { AccessibilityInfo } from 'react-native';
import type { Services } from '@/services/services';

export const watchScreenReader: Services['watchScreenReader'] = (listener) => {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  return () => subscription.remove();
};
