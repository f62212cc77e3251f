import type { Slot } from '@/domain/limits';
import type { Phrase } from '@/i18n/phrase';

export interface QuickAction {
  readonly name: string;
  readonly slot: Slot;
  readonly length: Phrase;
  /** What a tap opens. */
  readonly link: string;
}

/** Replaces what a long press on the app's icon offers. */
export type OfferQuickActions = (actions: readonly QuickAction[]) => Promise<void>;
