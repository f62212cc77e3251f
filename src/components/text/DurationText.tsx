import type { ReactNode } from 'react';
import { spokenText } from '@/i18n/durations';
import { Text, type TextProps } from './Text';

/** A line that may hold durations, which are shown short and spoken as words. */
export function DurationText(props: TextProps & { readonly children: string }): ReactNode {
  const spoken = spokenText(props.children);
  // A browser reads a label only on an element that has a role.
  return (
    <Text {...(spoken !== props.children && { role: 'note', 'aria-label': spoken })} {...props} />
  );
}
