import type { Page } from '@playwright/test';

const row = (page: Page, day: string) => page.getByTestId(`ribbon-${day}`);

/** Where a time of a day lies on the page. */
export async function ribbonPoint(page: Page, day: string, hour: number) {
  const track = await row(page, day).getByTestId('track').boundingBox();
  return { x: track.x + (track.width * hour) / 24, y: track.y + track.height / 2 };
}

export async function tapRibbon(page: Page, day: string, hour: number) {
  const { x, y } = await ribbonPoint(page, day, hour);
  await page.touchscreen.tap(x, y);
}

/** A day's shapes as the browser drew them, each as its first and last hour. */
export const drawnHours = (page: Page, day: string, lane: 'lived' | 'planned') =>
  row(page, day)
    .getByTestId(lane)
    .evaluateAll((shapes: SVGRectElement[]) =>
      shapes.map((shape) => {
        const { x, width } = shape.getBBox();
        const dayWidth = shape.ownerSVGElement.getBoundingClientRect().width;
        return [x, x + width].map((edge) => Math.round((2400 * edge) / dayWidth) / 100);
      }),
    );
