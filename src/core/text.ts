/** A surrogate pair, such as a simple emoji, counts once. */
export const countCodePoints = (text: string): number => [...text].length;

const CJK = /[\u3000-\u9fff\uff01-\uff60]/g;

/** Chinese and Japanese have no spaces, and a line can break between their characters. */
export const breaksAnywhere = (text: string): boolean => text.search(CJK) >= 0;

/** Chinese and Japanese characters are twice as wide as a digit. */
export const widthInDigits = (text: string): number => text.length + (text.match(CJK)?.length ?? 0);

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
/** After a left-to-right mark, since a line that starts with the name would take its direction. */
const ISOLATE = '\u200e\u2068';
const END_ISOLATE = '\u2069';

/** Within a line, Arabic or Hebrew would turn the times and lengths that follow it around. */
export const isolated = (text: string): string =>
  RIGHT_TO_LEFT.test(text) && !text.includes(ISOLATE) ? ISOLATE + text + END_ISOLATE : text;

/** The same order on every device, whatever its language. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** At most `length` code points, the last an ellipsis if any were cut. */
export const shortened = (text: string, length: number): string =>
  text.length > length && countCodePoints(text) > length
    ? `${[...text]
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text;
