import type { Page } from '@playwright/test';

const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];

/** Selects whatever can be tapped or typed in. */
export const CONTROLS = `input, textarea, ${ROLES.map((role) => `[role=${role}]`).join(', ')}`;

/** Waits until a frame passes in which the page does not change. */
export const atRest = (page: Page) =>
  page.evaluate(async () => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await new Promise(requestAnimationFrame);
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });

/** The topmost sheet or dialog, or with none open the whole page. */
export const front = (page: Page) => page.locator('body, [aria-modal=true]').last();
