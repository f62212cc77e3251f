const OUTLIER_FACTOR = 4;
const HEADROOM = 1.25;

/**
 * The value at the top of a chart, which is never under `least`. A forgotten timer would flatten
 * every other bar, so a value far above most others is left to break off at the top.
 */
export function chartScale(values: readonly number[], least: number): number {
  const sorted = values.filter((value) => value > 0).sort((a, b) => a - b);
  const upperQuartile = sorted[Math.floor(0.75 * (sorted.length - 1))] ?? 0;
  const usual = sorted.filter((value) => value <= OUTLIER_FACTOR * Math.max(least, upperQuartile));
  return Math.max(least, (usual.at(-1) ?? 0) * (usual.length < sorted.length ? HEADROOM : 1));
}
