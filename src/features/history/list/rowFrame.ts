import type { Style } from 'twrnc';
import type { Tw } from '@/theme/tw';

export interface RowPlace {
  readonly isFirst?: boolean;
  readonly isLast?: boolean;
}

/** The rows of a day join up into one card, which the first opens and the last closes. */
export const rowFrame = (tw: Tw, { isFirst, isLast }: RowPlace = {}): Style =>
  tw.style(
    'overflow-hidden border-l-[1.5px] border-r-[1.5px] border-solid border-line bg-card',
    isFirst ? 'rounded-t-card border-t-[1.5px]' : 'border-t',
    isLast && 'rounded-b-card border-b-[1.5px]',
  );
