import type { Dictionary } from './dictionary';

/** Selects what has this name, or a name like it, once it is put back into English. */
export const meaning = (name: string | RegExp) =>
  `meaning=${JSON.stringify(typeof name === 'string' ? { name } : { like: name.source })}`;

/** The selector engine for `meaning`. It runs in the page, where it finds its `dictionary`. */
export function meaningEngine() {
  const BLANK = /\{(\w+)(?:, (\w+))?\}/g;
  const FILLINGS = { number: '[\\d.,]+', length: '\\d.*?' };
  // An icon is a letter of the private use area.
  const tidied = (text: string) =>
    text
      .replace(/[\p{Cf}\p{Co}]/gu, '')
      .replace(/[^\S\n]/g, ' ')
      .replaceAll('〜', '–')
      .trim();
  const escaped = (text: string) => tidied(text).replace(/[.*+?^$()|[\]\\]/g, '\\$&');

  const { strings, dates }: Dictionary = globalThis.dictionary ?? { strings: [], dates: [] };
  const templates = strings.map(([own, english]) => {
    const fixedParts = own.split(/\{.*?\}/).map(tidied);
    return { own, english, fixedParts };
  });
  const patternOf = (own: string) => {
    const filled = (_, name, format) => `(?<${name}>${FILLINGS[format] ?? '.+?'})`;
    return new RegExp(`^${escaped(own).replace(BLANK, filled)}$`);
  };
  const englishDates = new Map(dates);
  const longestFirst = [...englishDates.keys()].sort((a, b) => b.length - a.length);
  const known = new Map<string, string[]>();

  /** There can be several, as French "Annuler" is both Cancel and Undo. */
  function meaningsOf(text: string): string[] {
    if (known.has(text)) return known.get(text);
    const sentences = templates.flatMap(({ own, english, fixedParts }) => {
      // Each launch starts afresh, and compiling every pattern would take longer than the scene.
      if (!fixedParts.every((part) => text.includes(part))) return [];
      const match = /\p{L}/u.test(english.replace(BLANK, '')) && patternOf(own).exec(text);
      if (!match) return [];
      return [...english.matchAll(BLANK)].reduce(
        (drafts, [blank, name]) =>
          meaningsOf(match.groups[name]).flatMap((filling) =>
            drafts.map((draft) => draft.replace(blank, filling)),
          ),
        [english],
      );
    });
    const anyDate = longestFirst
      .filter((date) => text.includes(date))
      .map(escaped)
      .join('|');
    const dated = anyDate
      ? text.replace(new RegExp(anyDate, 'g'), (date) => englishDates.get(date))
      : text;
    known.set(text, [...new Set([text, dated, ...sentences])]);
    return known.get(text);
  }

  return {
    queryAll(root: Element, selector: string) {
      const { name, like } = JSON.parse(selector);
      return [...root.querySelectorAll<HTMLElement>('[aria-label], [role], [dir]')].filter((each) =>
        [each.ariaLabel, each.dir ? each.textContent : each.innerText]
          .filter(Boolean)
          .map(tidied)
          .some((text) =>
            like
              ? [text, ...text.split(/\n|, |、|，| · /)]
                  .flatMap(meaningsOf)
                  .some((english) => new RegExp(like).test(english))
              : meaningsOf(text).includes(name),
          ),
      );
    },
  };
}
