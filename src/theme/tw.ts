import { Platform } from 'react-native';
import type { Style, TwConfig } from 'twrnc';
// The main entry also builds a default instance, which would slow the launch.
import { create } from 'twrnc/create';
import { remembering } from '@/core/remembering';

/** Tailwind classes as a style: tw`flex-1 px-4`, or `tw.style('px-4', isChosen && 'bg-action')`. */
export interface Tw {
  (classes: TemplateStringsArray, ...blanks: string[]): Style;
  style(...classes: (string | false | null | undefined)[]): Style;
}

/** twrnc splits and sifts its classes at each call, which a screen makes some hundreds of. */
export function createTw(config: TwConfig): Tw {
  const { style } = create(config, Platform.OS, Platform.constants?.reactNativeVersion);
  const styleOf = remembering<string, Style>(style);
  const tw: Tw = (classes, ...blanks) =>
    styleOf(classes.reduce((text, part, index) => text + blanks[index - 1] + part));
  tw.style = (...classes) => styleOf(classes.filter(Boolean).join(' '));
  return tw;
}
