import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useApp } from '@/hooks/useApp';

const LARGE_TEXT_SCALE = 1.5;

/** Whether the week should open as a list: the grid's small print neither speaks well nor grows. */
export function usePrefersList(): boolean {
  const { watchScreenReader } = useApp().services;
  const { fontScale } = useWindowDimensions();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => watchScreenReader(setHasScreenReader), [watchScreenReader]);
  return hasScreenReader || fontScale >= LARGE_TEXT_SCALE;
}
