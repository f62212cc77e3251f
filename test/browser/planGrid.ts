import type { Point } from '@/domain/dial/geometry';
import { HOUR_HEIGHT } from '@/features/plan/grid/geometry';
import type { AppDriver } from './AppDriver';
import type { Pointer } from './pointers';

/** The grid, once it takes a drag. Its gestures follow its first frame. */
const readyGrid = ({ page }: AppDriver) =>
  page.locator('[data-testid="plan-grid"][style*="touch-action"]');

/** Maps a day of the week, with 0 for its first, and an hour to the page, as the grid is scrolled now. */
export async function gridPoints(app: AppDriver) {
  const box = await readyGrid(app).boundingBox();
  if (!box) throw new Error('The grid is not showing.');
  return (weekday: number, hour: number) => ({
    x: box.x + ((weekday + 0.5) * box.width) / 7,
    y: box.y + hour * HOUR_HEIGHT,
  });
}

export const heldLabel = ({ page }: AppDriver) => page.getByTestId('held-label');

/** Presses until the grid has picked something up. */
export async function pickUp(app: AppDriver, pointer: Pointer, point: Point) {
  await readyGrid(app).waitFor();
  await pointer.down(point);
  await heldLabel(app).waitFor();
}

export async function glide(pointer: Pointer, from: Point, to: Point, steps = 6) {
  for (let step = 1; step <= steps; step++)
    await pointer.move({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    });
}
