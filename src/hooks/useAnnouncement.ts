import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text when it changes, which `aria-live` alone does not. */
export function useAnnouncement(text: string | undefined): void {
  const said = useRef(text);
  useEffect(() => {
    if (text && text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
}
