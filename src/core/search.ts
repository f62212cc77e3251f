/** Binary search, for a test that fails up to some index and passes from there. */
export function firstPassing<Value>(
  values: readonly Value[],
  passes: (value: Value) => boolean,
): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(values[middle] as Value)) high = middle;
    else low = middle + 1;
  }
  return low;
}
