export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

export const snap = (value: number, step: number): number => Math.round(value / step) * step;

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** NaN for no values. */
export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
  return sum(middle) / middle.length;
}
