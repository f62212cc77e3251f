import type { Page } from '@playwright/test';

const MOST_STOPS = 150;

/** Runs in the page: what is wrong with where the focus stands, if anything. */
export function focusFault() {
  const focused = document.activeElement;
  if (focused === document.body) return null;
  const name = `“${(focused.ariaLabel ?? focused.textContent).slice(0, 60)}”`;
  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  if (focused.closest('[aria-hidden=true]') || dialog?.contains(focused) === false)
    return `${name} takes focus on a screen that is out of view`;

  // A browser's date field marks the focused part itself.
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  const hasRing = outlineStyle !== 'none' && outlineWidth !== '0px';
  if (!hasRing && !focused.matches('[type=date], [type=time]')) return `${name} has no focus ring`;

  const { x, y, width, height } = focused.getBoundingClientRect();
  const pointsAlong = (start: number, length: number) => [
    start + 4,
    start + length / 2,
    start + length - 4,
  ];
  const isInSight = pointsAlong(x, width).some((left) =>
    pointsAlong(y, height).some((top) => focused.contains(document.elementFromPoint(left, top))),
  );
  return isInSight ? null : `${name} is covered while it has focus`;
}

/** Presses Tab until the focus has been everywhere that it goes. */
export async function tabOrderFaults(page: Page) {
  const faults = new Set<string>();
  const tour = await page.evaluateHandle(() => {
    const seen = new Set<EventTarget>();
    const progress = { isRound: false };
    document.addEventListener('focusin', ({ target }) => {
      progress.isRound ||= seen.has(target);
      seen.add(target);
    });
    return progress;
  });
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    await page.keyboard.press('Tab');
    const [fault, { isRound }] = await Promise.all([page.evaluate(focusFault), tour.jsonValue()]);
    if (fault) faults.add(fault);
    if (isRound) return [...faults];
  }
  return [...faults, 'the Tab key never comes round'];
}
