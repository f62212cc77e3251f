import type { Page } from '@playwright/test';
import { front } from '../front';
import type { Dictionary } from './dictionary';

/** In capitals, as a group's label is, where "ß" becomes "SS". */
const wordsOf = (text: string) => text.toUpperCase().match(/\p{Script=Latin}{2,}/gu) ?? [];

/** A sync key and its fingerprint, an address and a time zone are in no language. */
const CODES = /\b(?:[\dA-Z]{4}[\s-]){2,}[\dA-Z]{4}\b|\b[\da-f]{8,}\b|http:\S+|Europe\/London/g;

export const vocabularyOf = ({ strings, dates }: Dictionary) =>
  new Set([...strings, ...dates].flatMap(([own]) => wordsOf(own.replace(/\{.*?\}/g, ' '))));

/** What is shown or spoken with a word that is neither the language's nor the user's. */
export async function foreignWords(page: Page, vocabulary: Set<string>, usersWords: string) {
  const texts = await front(page).evaluate((root: HTMLElement) => [
    ...root.innerText.split('\n'),
    ...['aria-label', 'aria-valuetext', 'placeholder'].flatMap((name) =>
      [...root.querySelectorAll(`[${name}]`)].map((each) => each.getAttribute(name)),
    ),
  ]);
  const users = usersWords.toUpperCase();
  return [...new Set(texts)].flatMap((text) => {
    const foreign = wordsOf(text.replace(CODES, ' ')).filter(
      (word) => !vocabulary.has(word) && !users.includes(word),
    );
    return foreign.length > 0 ? `“${foreign.join(' ')}” of “${text}”` : [];
  });
}

/** The language's words that were too long for their line, and so broke at any letter. */
export async function brokenWords(page: Page, vocabulary: Set<string>) {
  const broken = await front(page).evaluate((root) => {
    const found: string[] = [];
    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      if (!node.parentElement.checkVisibility()) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/\p{Script=Latin}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) found.push(word);
      }
    }
    return found;
  });
  return [...new Set(broken)].filter((word) => vocabulary.has(word.toUpperCase()));
}
