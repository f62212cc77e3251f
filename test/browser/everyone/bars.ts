import { expect, type Locator, type Page } from '@playwright/test';
import { safeAreasOf, type SafeAreas } from '../../../scripts/chromium';
import { CONTROLS, front } from '../front';

/** Where the status bar ends, and where the home bar and the tab bar, if one shows, begin. */
async function barEdges(page: Page, { top, bottom } = safeAreasOf(page.viewportSize())) {
  const viewport = page.viewportSize();
  const homeBar = viewport.height - bottom;
  const [dock] = await front(page).getByRole('navigation').all();
  return { statusBar: top, homeBar, tabBar: (await dock?.boundingBox())?.y ?? homeBar };
}

/** Text and controls under the notch, the home bar or the tab bar, which no scrolling brings out. */
export const underBars = async (page: Page, safeAreas?: SafeAreas) =>
  front(page).evaluate(
    (root, { controls, statusBar, homeBar, tabBar }) => {
      const hasOwnText = (element: Element) =>
        [...element.childNodes].some((node) => node.nodeValue?.trim());

      function barOver(element: Element) {
        let { top, bottom } = element.getBoundingClientRect();
        for (let frame = element.parentElement; frame; frame = frame.parentElement) {
          if (!/auto|scroll/.test(getComputedStyle(frame).overflowY)) continue;
          top += frame.scrollTop;
          bottom -= frame.scrollHeight - frame.clientHeight - frame.scrollTop;
        }
        if (top < statusBar - 1) return 'the status bar';
        if (bottom > homeBar + 1) return 'the home bar';
        return bottom > tabBar + 1 && !element.closest('[role=navigation]') && 'the tab bar';
      }

      return [...root.querySelectorAll('*')]
        .filter((element) => element.matches(controls) || hasOwnText(element))
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .flatMap((element) => {
          const bar = barOver(element);
          return bar ? `“${element.ariaLabel ?? element.textContent}” is under ${bar}` : [];
        });
    },
    { controls: CONTROLS, ...(await barEdges(page, safeAreas)) },
  );

/** Passes once all of `target` shows with no scrolling: between the bars, and under nothing else. */
export const expectInSight = (target: Locator) =>
  expect(async () => {
    const { statusBar, tabBar } = await barEdges(target.page());
    const { top, bottom, isCovered } = await target.evaluate((element) => {
      const { top, bottom, x, width } = element.getBoundingClientRect();
      const isCovered = [top + 2, bottom - 2].some(
        (y) => !element.contains(document.elementFromPoint(x + width / 2, y)),
      );
      return { top, bottom, isCovered };
    });
    expect(top, `the top of ${target}`).toBeGreaterThanOrEqual(statusBar);
    expect(bottom, `the bottom of ${target}`).toBeLessThanOrEqual(tabBar);
    expect(isCovered, `${target} is covered`).toBe(false);
  }).toPass({ timeout: 15_000 });
