import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** The route key of the root stack's screen that a component is on. */
export const ScreenKeyContext = createContext('');

/** The screen whose transition ended last. Null until iOS reports one, and always elsewhere. */
const useArrivedKey = create<string | null>(() => null);

interface TransitionListeners {
  transitionEnd(event: { data: { closing: boolean } }): void;
}

/** For the root stack's `screenListeners`. */
export const watchTransitions = ({ route }: { route: { key: string } }): TransitionListeners => ({
  transitionEnd({ data }) {
    if (Platform.OS === 'ios' && !data.closing) useArrivedKey.setState(route.key);
  },
});

/** iOS refuses a modal while a screen slides, and React Native never asks a second time. */
export function useHasSlidIn(): boolean {
  const key = use(ScreenKeyContext);
  return useArrivedKey((arrived) => arrived === null || arrived === key);
}
