import { PALETTES, slotColorIn, type Scheme } from '@/theme/palette';
import { colorMark, MARK_RADIUS, outlineMark, type MarkColors } from './mark';

interface Picture {
  readonly width: number;
  readonly height: number;
  readonly svg: string;
}

const { light, dark } = PALETTES;

const ACCENTS = {
  arcStart: slotColorIn('light', 1).fill,
  arcEnd: light['toast-action'],
  knobCentre: dark.caution,
};

const MARK_COLORS: Readonly<Record<Scheme, MarkColors>> = {
  light: {
    ...ACCENTS,
    track: light.line,
    hours: light.edge,
    hand: light.ink,
  },
  dark: {
    ...ACCENTS,
    track: `${dark.action}33`,
    hours: `${dark.ink}CC`,
    hand: light.card,
  },
};

/** `fill` is the share of the picture's width that the mark spans. */
function square(pixels: number, fill: number, draw: (half: number) => string): Picture {
  const half = MARK_RADIUS / fill;
  const viewBox = [-half, -half, 2 * half, 2 * half].join(' ');
  return { width: pixels, height: pixels, svg: `<svg viewBox="${viewBox}">${draw(half)}</svg>` };
}

const ground = (half: number, corner = 0): string => `
  <linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="${light.ink}"/><stop offset="1" stop-color="${dark.page}"/>
  </linearGradient>
  <rect x="${-half}" y="${-half}" width="100%" height="100%" rx="${corner}" fill="url(#ground)"/>`;

const markIn = (scheme: Scheme): string => colorMark(MARK_COLORS[scheme]);

/** A launcher shows the middle 72 of an adaptive icon's 108 units. */
const ADAPTIVE_FILL = 0.78 * (72 / 108);

const BADGE = slotColorIn('light', 2);

/** What Android's widget picker shows of the widget. It has no words, so it suits every language. */
const WIDGET_PREVIEW = `
  <svg viewBox="0 0 240 88" font-family="Roboto, sans-serif" font-weight="bold">
    <rect width="240" height="88" rx="16" fill="${light.card}"/>
    <circle cx="34" cy="44" r="18" fill="${BADGE.fill}"/>
    <text x="34" y="50.5" font-size="18" text-anchor="middle" fill="${BADGE.onFill}">2</text>
    <rect x="64" y="25" width="88" height="11" rx="5.5" fill="${light.line}"/>
    <text x="64" y="62" font-size="21" fill="${light.ink}">15:40</text>
  </svg>`;

/** By file name under `assets/`. */
export const PICTURES: Readonly<Record<string, Picture>> = {
  'icon.png': square(1024, 0.82, (half) => ground(half) + markIn('dark')),
  'favicon.png': square(96, 0.88, (half) => ground(half, half * 0.45) + markIn('dark')),
  'adaptive-background.png': square(432, ADAPTIVE_FILL, ground),
  'adaptive-foreground.png': square(1024, ADAPTIVE_FILL, () => markIn('dark')),
  'adaptive-monochrome.png': square(1024, ADAPTIVE_FILL, outlineMark),
  'notification-icon.png': square(96, 0.96, outlineMark),
  'splash-light.png': square(1024, 0.9, () => markIn('light')),
  'splash-dark.png': square(1024, 0.9, () => markIn('dark')),
  'widget-preview.png': { width: 720, height: 264, svg: WIDGET_PREVIEW },
};
