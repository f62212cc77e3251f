import type { Slot } from '@/domain/limits';

export type Scheme = 'light' | 'dark';

const LIGHT = {
  page: '#F2F7F6',
  card: '#FFFFFF',
  recess: '#E6EFEE',
  line: '#D5E3E1',
  /** The edge of a field, a switch or an empty ring: 3:1 against page and card. */
  edge: '#738C8B',
  ink: '#12312F',
  soft: '#4F6868',
  action: '#2D6A9F',
  'action-tint': '#E1EEF7',
  'on-action': '#FFFFFF',
  good: '#2A7048',
  'good-tint': '#E6F3EB',
  caution: '#8F5200',
  'caution-tint': '#FBEFD5',
  alarm: '#B3261E',
  'alarm-tint': '#FBE9E7',
  toast: '#12312F',
  'on-toast': '#FFFFFF',
  'toast-action': '#9CCBF0',
  'timer-top': '#E6EFEE',
  'timer-bottom': '#F7FAFA',
  /** Laid over the dial, from the last Stop to now. */
  shade: 'rgba(18, 49, 47, 0.09)',
  scrim: 'rgba(8, 9, 24, 0.55)',
  shadow: 'rgba(27, 29, 77, 0.07)',
};

export type ColorName = keyof typeof LIGHT;
export type Palette = Readonly<Record<ColorName, string>>;

const DARK: Palette = {
  page: '#101A1C',
  card: '#172427',
  recess: '#1F3033',
  line: '#2C4144',
  edge: '#668082',
  ink: '#E4EEEE',
  soft: '#9DB2B3',
  action: '#7FB8E6',
  'action-tint': '#1D3447',
  'on-action': '#0D1A22',
  good: '#6FCF97',
  'good-tint': '#17302A',
  caution: '#E7B25C',
  'caution-tint': '#33290F',
  alarm: '#F2998F',
  'alarm-tint': '#3A1D1C',
  toast: '#E4EEEE',
  'on-toast': '#12312F',
  'toast-action': '#235783',
  'timer-top': '#17303A',
  'timer-bottom': '#0B1517',
  shade: 'rgba(228, 238, 238, 0.11)',
  scrim: 'rgba(8, 9, 24, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

export const PALETTES: Readonly<Record<Scheme, Palette>> = { light: LIGHT, dark: DARK };

export interface SlotColor {
  /** For shapes and large text only: 3:1 against page and card. */
  readonly fill: string;
  readonly onFill: string;
}

const INK = '#0D1A22';
const WHITE = '#FFFFFF';

const SLOT_COLORS: Readonly<Record<Slot, Record<Scheme, SlotColor>>> = {
  1: { light: { fill: '#3B8FDF', onFill: INK }, dark: { fill: '#A8D1FF', onFill: INK } },
  2: { light: { fill: '#A66400', onFill: WHITE }, dark: { fill: '#D18600', onFill: INK } },
  3: { light: { fill: '#005C42', onFill: WHITE }, dark: { fill: '#009675', onFill: INK } },
  4: { light: { fill: '#E36380', onFill: INK }, dark: { fill: '#FFBDBA', onFill: INK } },
  5: { light: { fill: '#6A2987', onFill: WHITE }, dark: { fill: '#9B78E5', onFill: INK } },
};

/** Grey for null, which stands for a category that has not arrived by sync. */
export const slotColorIn = (scheme: Scheme, slot: Slot | null): SlotColor =>
  slot ? SLOT_COLORS[slot][scheme] : { fill: PALETTES[scheme].soft, onFill: PALETTES[scheme].card };

/** The solid colour that a tint, `#RRGGBBAA`, gives on a ground, `#RRGGBB`. */
export function solidOn(ground: string, tint: string): string {
  const byteOf = (color: string, at: number): number => parseInt(color.slice(at, at + 2), 16);
  const opacity = byteOf(tint, 7) / 255;
  const channels = [1, 3, 5].map((at) =>
    Math.round(opacity * byteOf(tint, at) + (1 - opacity) * byteOf(ground, at)),
  );
  return `rgb(${channels.join(', ')})`;
}

/** The dial's rings, under their slot's arcs. A mere tint of those would turn grey on a dark page. */
export const RING_COLORS: Readonly<Record<Scheme, Record<Slot, string>>> = {
  light: { 1: '#D5E7F6', 2: '#EBE1CD', 3: '#CBE3D9', 4: '#F5E0E5', 5: '#E0D8EB' },
  dark: { 1: '#152B42', 2: '#31240F', 3: '#0B2F28', 4: '#3B1C2A', 5: '#272147' },
};

/** For a chart in which several categories share a slot. Each is 3:1 against a card. */
export const SLOT_SHADES: Readonly<Record<Scheme, Record<Slot, readonly string[]>>> = {
  light: {
    1: ['#174A80', '#12939F', '#5A62D6'],
    2: ['#5A3500', '#D2742C', '#7D7600'],
    3: ['#35A06E', '#55791B', '#0A2A21'],
    4: ['#971C3F', '#CB4329', '#B2509F'],
    5: ['#A878D3', '#31104A', '#86588A'],
  },
  dark: {
    1: ['#3F8FE0', '#4FC6D6', '#8C95F5'],
    2: ['#F5CE84', '#AB642A', '#B5AD3C'],
    3: ['#7FE0BC', '#7FAE45', '#5A8580'],
    4: ['#E8647F', '#F08A5D', '#D98BC4'],
    5: ['#D9C7FA', '#C95FD0', '#7466C4'],
  },
};
