import { MINUTES_PER_DAY, type WallTime } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import type { Point } from '@/domain/dial/geometry';
import type { RibbonBlock, RibbonDay } from '@/domain/statistics/ribbon';

/** From a block's centre line. It ends where the next day's track begins. */
export const REACH = 22;

export const TRACK_HEIGHT = 20;
export const TRACK_MARGIN = 6;
/** The room above a track for the plan's outlines. */
const PLAN_LANE = 16;

interface RibbonLayout {
  /** From the top of a day's row to the top of its track. */
  readonly trackTop: number;
  readonly rowHeight: number;
}

export function ribbonLayout(showsPlan: boolean): RibbonLayout {
  const trackTop = TRACK_MARGIN + (showsPlan ? PLAN_LANE : 0);
  return { trackTop, rowHeight: trackTop + TRACK_HEIGHT + TRACK_MARGIN };
}

/** Each block lies a layer above the earlier ones that it overlaps, so a long one hides none. */
export function layersOf(blocks: readonly Pick<RibbonBlock, 'from' | 'to'>[]): number[] {
  let [layer, coveredUntil] = [0, 0];
  return blocks.map(({ from, to }) => {
    layer = from < coveredUntil ? layer + 1 : 0;
    coveredUntil = Math.max(coveredUntil, to);
    return layer;
  });
}

/** The middle half of a gap that is wide enough to aim at is the gap's, however near its blocks. */
function isAimedAtGap(
  x: number,
  blocks: readonly (readonly [left: number, right: number])[],
  width: number,
): boolean {
  const left = Math.max(0, ...blocks.filter(([from]) => from <= x).map(([, to]) => to));
  const right = Math.min(width, ...blocks.filter(([from]) => from > x).map(([from]) => from));
  const gap = right - left;
  return gap >= REACH && Math.min(x - left, right - x) > gap / 4;
}

/** What a tap means: the nearest record within reach, or else the time under the finger. */
export function ribbonTarget(
  days: readonly RibbonDay[],
  { x, y }: Point,
  { trackTop, rowHeight, width }: RibbonLayout & { readonly width: number },
): { readonly block?: RibbonBlock; readonly time?: WallTime } {
  const xOf = (minute: number): number => (minute / MINUTES_PER_DAY) * width;
  const [nearest] = days
    .flatMap(({ lived }, row) => {
      const edges = lived.map(({ from, to }) => [xOf(from), xOf(to)] as const);
      if (isAimedAtGap(x, edges, width)) return [];
      return lived.map((block) => ({
        block,
        distance: Math.hypot(
          x - clamp(x, xOf(block.from), xOf(block.to)),
          y - (row * rowHeight + trackTop + TRACK_HEIGHT / 2),
        ),
      }));
    })
    .filter(({ distance }) => distance <= REACH)
    // Where two overlap, the later one is drawn on top.
    .sort((a, b) => a.distance - b.distance || b.block.start - a.block.start);
  if (nearest) return { block: nearest.block };

  const row = days[Math.floor(y / rowHeight)];
  const minute = clamp(Math.floor((x / width) * MINUTES_PER_DAY), 0, MINUTES_PER_DAY - 1);
  return { time: row && { day: row.day, minute } };
}
