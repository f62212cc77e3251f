import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Loading axe takes longer than running it, so a page gets it once. */
export const loadAxe = (page: Page) =>
  page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

export const seriousAxeFindings = (page: Page) =>
  page.evaluate(async () => {
    // Voice Control's users say what they see.
    const LABEL_IN_NAME = 'label-content-name-mismatch';
    const SHORT_FORM = /\d+\s[hm](?!\p{L})|\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b/u;
    const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

    /** A name says “45 m” and “Mon” in full, but must hold the first line's words before them. */
    function isSpelledOut({ innerText, ariaLabel }: HTMLElement) {
      const [opening] = (innerText.split('\n').find(lettersOf) ?? '').split(SHORT_FORM);
      return SHORT_FORM.test(innerText) && lettersOf(ariaLabel).includes(lettersOf(opening));
    }

    const { violations } = await axe.run({
      resultTypes: ['violations'],
      elementRef: true,
      rules: { [LABEL_IN_NAME]: { enabled: true } },
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => !(id === LABEL_IN_NAME && isSpelledOut(element)))
          .map(({ html }) => `${id}: ${html}`),
      );
  });
