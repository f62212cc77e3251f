import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The value as it was when the screen was last in view, so that a hidden tab does no work. */
export function useLastSeen<Value>(value: Value): Value {
  const [seen, setSeen] = useState(value);
  const isFocused = useIsFocused();
  if (isFocused && seen !== value) setSeen(value);
  return isFocused ? value : seen;
}
