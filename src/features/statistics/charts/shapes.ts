import { groupsOf } from '@/core/groups';

/** What a tap leaves of the bars that it did not pick. */
export const DIMMED = 0.45;

interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface Shape {
  readonly color: string;
  readonly path: string;
  /** Higher ones are drawn on top. */
  readonly layer?: number;
}

/** One for each colour of a layer, since one path mounts far faster than the hundreds that it holds. */
export const joinedShapes = (shapes: readonly Shape[]): Shape[] =>
  groupsOf(shapes, ({ color, layer }) => `${color} ${layer}`)
    .map((alike) => ({ ...alike[0], path: alike.map(({ path }) => path).join('') }))
    .sort((a, b) => (a.layer ?? 0) - (b.layer ?? 0));

/** As a piece of a path. */
export function roundedBox({ x, y, width, height }: Box, corner: number): string {
  const r = Math.min(corner, width / 2, height / 2);
  const [across, down] = [width - 2 * r, height - 2 * r];
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return `M${x + r} ${y}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}z`;
}

/** Two slanting cuts near the top of a bar that is too tall for its chart. */
export const breakMark = ({ x, y, width }: Omit<Box, 'height'>): string =>
  [9, 14].map((down) => `M${x - 1} ${y + down}l${width + 2} -4`).join('');
