import type { ReactNode } from 'react';
import { durationText, spokenDuration, type DurationStyle } from '@/i18n/durations';
import { Text, type TextProps } from './Text';

interface DurationTextProps extends Omit<TextProps, 'children'> {
  readonly say: (duration: DurationStyle) => string;
}

/** A line with durations in it, which are shown short and spoken as words. */
export function DurationText({ say, ...text }: DurationTextProps): ReactNode {
  return (
    // A browser reads a label only on an element that has a role.
    <Text role="note" aria-label={say(spokenDuration)} {...text}>
      {say(durationText)}
    </Text>
  );
}
