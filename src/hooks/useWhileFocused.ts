import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Follows a value while the screen is in view, and holds the last one while it is not. */
export function useWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) setHeld(value);
  return held;
}
