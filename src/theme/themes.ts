import type { Slot } from '@/domain/limits';
import { PALETTES, slotColorIn, type Palette, type Scheme, type SlotColor } from './palette';
import { createTw, type Tw } from './tw';

/** The widest that a screen's content grows. */
export const COLUMN_WIDTH = 552;
/** The same for a screen with two panes. */
export const WIDE_COLUMN_WIDTH = 920;

export interface Theme {
  readonly scheme: Scheme;
  /** Knows only the palette's colours: `bg-card`, `border-line`, `text-soft`. */
  readonly tw: Tw;
  readonly colors: Palette;
  slotColor(slot: Slot | null): SlotColor;
}

/** One `tw` for each scheme, since a shared one leaves memoised rows in the old colours. */
function createTheme(scheme: Scheme): Theme {
  const colors = PALETTES[scheme];
  const utilities = {
    column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
    outlined: { backgroundColor: colors.card, borderColor: colors.line, borderWidth: 1.5 },
    floating: { boxShadow: `0 4px 14px ${colors.shadow}` },
    field: 'min-h-12 rounded-control border border-edge bg-card px-3',
  };
  const tw = createTw({
    theme: {
      colors,
      borderRadius: { small: '6px', control: '10px', card: '12px', sheet: '16px', full: '999px' },
    },
    plugins: [{ handler: ({ addUtilities }) => addUtilities(utilities) }],
  });
  return { scheme, tw, colors, slotColor: (slot) => slotColorIn(scheme, slot) };
}

const themes: Partial<Record<Scheme, Theme>> = {};

export const themeFor = (scheme: Scheme): Theme => (themes[scheme] ??= createTheme(scheme));
