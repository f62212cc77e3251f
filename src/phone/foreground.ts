import { AppState } from 'react-native';
import type { Foreground } from '@/services/services';

export const foreground: Foreground = {
  isActive: () => AppState.currentState === 'active',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};
