type Values = Readonly<Record<string, unknown>>;

/** "[a la|a las] {time}", "[um] {time}" or "[la|las]? {time}". */
export const TIME_ARTICLE = /\[([^|\]]+)(?:\|([^\]]+))?\](\?)? (?=\{(\w+)\})/g;
/** "01:05" or "mañana, 1:05 a.m.". */
const DAY_AND_TIME = /^(?:(.+?),? )?((\d\d?):.+)$/;

/**
 * Moves the words that a string has in brackets into the time that follows, after its day if it has
 * one: "a las 15:40", "mañana a la 01:05". With a question mark, a time that has a day goes without.
 */
export function moveArticles(text: string, values: Values): [text: string, values: Values] {
  if (!text.includes('[')) return [text, values];
  const withArticles = { ...values };
  for (const [, one, other = one, needsNoDay, blank = ''] of text.matchAll(TIME_ARTICLE)) {
    const [, day, time, hour] = DAY_AND_TIME.exec(String(values[blank])) ?? [];
    if (!time || (day && needsNoDay)) continue;
    withArticles[blank] = [day, Number(hour) === 1 ? one : other, time].filter(Boolean).join(' ');
  }
  return [text.replace(TIME_ARTICLE, ''), withArticles];
}
