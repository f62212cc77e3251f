import { create, type Style, type TwConfig } from 'twrnc';
import { remembering } from '@/core/remembering';

/** Tailwind classes as a style: tw`flex-1 px-4`, or `tw.style('px-4', isChosen && 'bg-action')`. */
export interface Tw {
  (classes: TemplateStringsArray, ...blanks: string[]): Style;
  style(...classes: (string | false | null | undefined)[]): Style;
}

/** twrnc splits and sifts its classes at each call, which a screen makes some hundreds of. */
export function createTw(config: TwConfig): Tw {
  const styleOf = remembering<string, Style>(create(config).style);
  const tw: Tw = (classes, ...blanks) =>
    styleOf(classes.reduce((text, part, index) => text + blanks[index - 1] + part));
  tw.style = (...classes) => styleOf(classes.filter(Boolean).join(' '));
  return tw;
}
