import { clamp } from '@/core/numbers';
import { degreesAlong, pointAt, type Sector } from '@/domain/dial/geometry';

/** A stretch of a ring. */
export interface Arc extends Sector {
  readonly radius: number;
  readonly width: number;
}

/** Points from one stroke to the next, and how far a stroke leans for each point that it rises. */
const HATCH = { spacing: 5.3, lean: 0.75 };

function at(radius: number, degrees: number): string {
  const { x, y } = pointAt(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Drawn in thirds, since SVG cannot place one arc whose ends nearly meet. */
function curve(radius: number, from: number, to: number): string {
  const arcTo = (degrees: number): string =>
    `A${radius} ${radius} 0 0 ${to > from ? 1 : 0} ${at(radius, degrees)}`;
  return [1, 2, 3].map((third) => arcTo(from + ((to - from) * third) / 3)).join('');
}

/** The arc's outline, to fill or to stroke. */
export function bandPath({ radius, width, from, degrees }: Arc): string {
  const to = from + clamp(degrees, 0, 360);
  const [inner, outer] = [radius - width / 2, radius + width / 2];
  return `M${at(outer, from)}${curve(outer, from, to)}L${at(inner, to)}${curve(inner, to, from)}Z`;
}

/** Slanted strokes that fill the arc. They are plain lines, since iOS ignores a pattern's rotation. */
export function hatchPath({ radius, width, from, degrees }: Arc): string {
  const everyDegrees = degreesAlong(radius, HATCH.spacing);
  const slantDegrees = degreesAlong(radius, width * HATCH.lean);
  const reach = Math.min(degrees, 360);
  let path = '';
  for (let foot = everyDegrees / 2 - slantDegrees; foot < reach; foot += everyDegrees) {
    const along = (turn: number): string =>
      at(radius + width * ((turn - foot) / slantDegrees - 0.5), from + turn);
    path += `M${along(Math.max(foot, 0))}L${along(Math.min(foot + slantDegrees, reach))}`;
  }
  return path;
}
