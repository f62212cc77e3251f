import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useCalmMotion } from './useCalmMotion';

const ENTRANCE_MS = 220;

/** Eases from one value to another as the component appears. */
export function useEntrance(from: number, to: number): Animated.Value {
  const isCalm = useCalmMotion();
  const [value] = useState(() => new Animated.Value(isCalm ? to : from));
  useEffect(() => {
    if (isCalm) return value.setValue(to);
    const easing = Easing.out(Easing.cubic);
    const entrance = Animated.timing(value, {
      toValue: to,
      duration: ENTRANCE_MS,
      easing,
      useNativeDriver: true,
    });
    entrance.start();
    return entrance.stop;
  }, [value, to, isCalm]);
  return value;
}
