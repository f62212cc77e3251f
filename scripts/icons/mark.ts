/** The app's mark as SVG, centred on the origin: a dial with four hours swept by its hand. */
import { pointAt, type Point } from '@/domain/dial/geometry';

export interface MarkColors {
  readonly track: string;
  readonly hours: string;
  readonly arcStart: string;
  readonly arcEnd: string;
  readonly hand: string;
  readonly knobCentre: string;
}

const RING = 316;
const RING_WIDTH = 128;
const SWEEP_DEGREES = 120;
const KNOB = 88;
const KNOB_RIM = 24;

/** The knob is the part farthest from the centre. */
export const MARK_RADIUS = RING + KNOB;

function sweptPath(radius: number): string {
  const end = pointAt(radius, SWEEP_DEGREES);
  return `M 0 ${-radius} A ${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}

const TIP = pointAt(RING, SWEEP_DEGREES);
const CENTRE = { x: 0, y: 0 };

const disc = ({ x, y }: Point, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const hand = (color: string, width: number): string => `
  <line x2="${TIP.x}" y2="${TIP.y}" stroke="${color}" stroke-width="${width}"/>
  ${disc(CENTRE, width, color)} ${disc(TIP, KNOB, color)}`;

const UNSWEPT_HOURS = [5, 6, 7, 8, 9, 10, 11];

export const colorMark = (colors: MarkColors): string => `
  <linearGradient id="arc" gradientUnits="userSpaceOnUse" x1="0" y1="${-RING}" x2="${TIP.x}" y2="${TIP.y}">
    <stop stop-color="${colors.arcStart}"/><stop offset="1" stop-color="${colors.arcEnd}"/>
  </linearGradient>
  <linearGradient id="wake" x2="0.6" y2="1">
    <stop stop-color="${colors.arcStart}" stop-opacity="0.1"/>
    <stop offset="1" stop-color="${colors.arcStart}" stop-opacity="0.45"/>
  </linearGradient>
  <filter id="lift" x="-50%" y="-50%" width="200%" height="200%">
    <feDropShadow dy="10" stdDeviation="12" flood-opacity="0.28"/>
  </filter>
  <circle r="${RING}" fill="none" stroke="${colors.track}" stroke-width="${RING_WIDTH}"/>
  ${UNSWEPT_HOURS.map((hour) => disc(pointAt(RING, hour * 30), hour % 3 ? 13 : 21, colors.hours)).join('')}
  <path d="${sweptPath(RING)} L 0 0 Z" fill="url(#wake)"/>
  <path d="${sweptPath(RING)}" fill="none" stroke="url(#arc)" stroke-width="${RING_WIDTH}"/>
  <g filter="url(#lift)">${hand(colors.hand, 40)}</g>
  ${disc(TIP, KNOB - KNOB_RIM, colors.knobCentre)}`;

/** Android keeps only the outline of a themed or status-bar icon, so gaps separate the parts. */
export const outlineMark = (): string => `
  <mask id="gap" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
    ${disc(CENTRE, 512, 'white')} ${disc(TIP, KNOB + 36, 'black')}
  </mask>
  <g mask="url(#gap)" fill="none" stroke="white">
    <circle r="${RING}" stroke-width="56"/>
    <path d="${sweptPath(RING)}" stroke-width="${RING_WIDTH + 24}"/>
  </g>
  ${hand('white', 60)}`;
