import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

/** Text that a screen reader says whenever it changes. */
export function LiveText(props: TextProps & { readonly children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Text aria-live="polite" {...props} />;
}
