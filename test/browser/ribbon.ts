import type { Page } from '@playwright/test';

type Lane = 'lived' | 'planned';

const trackOf = (page: Page, day: string) => page.getByTestId(`ribbon-${day}`);

/** Where a time of a day lies on the page. */
export async function ribbonPoint(page: Page, day: string, hour: number) {
  const track = await trackOf(page, day).boundingBox();
  return { x: track.x + (track.width * hour) / 24, y: track.y + track.height / 2 };
}

export async function tapRibbon(page: Page, day: string, hour: number) {
  const { x, y } = await ribbonPoint(page, day, hour);
  await page.touchscreen.tap(x, y);
}

/** The shapes that the browser draws on a day's track or just above it, from left to right. */
export const drawnBoxes = (page: Page, day: string, lane: Lane) =>
  trackOf(page, day).evaluate((track: SVGRectElement, testId) => {
    const svg = track.ownerSVGElement;
    const row = track.getBBox();
    const hourAt = (x: number) => Math.round((2400 * x) / row.width) / 100 || 0;
    // One path holds many shapes, so each is measured by itself.
    const probe = svg.appendChild(document.createElementNS(svg.namespaceURI, 'path'));
    const boxes = [...svg.querySelectorAll(`[data-testid="${testId}"]`)]
      .flatMap((path) => path.getAttribute('d').split(/(?=M)/))
      .map((shape) => {
        probe.setAttribute('d', shape);
        const { x, y, width, height } = (probe as SVGPathElement).getBBox();
        return { hours: [hourAt(x), hourAt(x + width)], top: y, bottom: y + height };
      });
    probe.remove();
    return boxes
      .filter(({ top }) => Math.abs(top - row.y) < row.height)
      .sort((a, b) => a.hours[0] - b.hours[0]);
  }, lane);

/** The same, each as its first and last hour. */
export const drawnHours = async (page: Page, day: string, lane: Lane) =>
  (await drawnBoxes(page, day, lane)).map(({ hours }) => hours);
