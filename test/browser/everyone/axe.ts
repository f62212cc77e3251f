import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

/** Loading axe takes longer than running it, so a page gets it once. */
export const loadAxe = (page: Page) =>
  page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

// Voice Control's users say what they see.
const LABEL_IN_NAME = 'label-content-name-mismatch';
const SHORT_FORM = /[\d,]+\s[hm](?!\p{L})|\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)\b/u;

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+…?/gu) ?? [];

/** A name says “45 m” and “Mon” in full. It must have every other word, in the order shown. */
function differsOnlyInShortForms(text: string, name: string) {
  const runs = text.split(SHORT_FORM).map((run) =>
    wordsOf(run)
      .map((word) => `<${word.replace('…', '[^>]*')}>`)
      .join(''),
  );
  return runs.length > 1 && new RegExp(runs.join('.*')).test(`<${wordsOf(name).join('><')}>`);
}

export async function seriousAxeFindings(page: Page) {
  const findings = await page.evaluate(async (labelInName) => {
    const { violations } = await axe.run({
      resultTypes: ['violations'],
      elementRef: true,
      rules: { [labelInName]: { enabled: true } },
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, element }) => ({
          id,
          html,
          text: element.innerText,
          name: element.ariaLabel,
        })),
      );
  }, LABEL_IN_NAME);
  return findings.flatMap(({ id, html, text, name }) => {
    if (id !== LABEL_IN_NAME) return `${id}: ${html}`;
    return differsOnlyInShortForms(text, name ?? '') ? [] : `${id}: “${text}” is named “${name}”`;
  });
}
