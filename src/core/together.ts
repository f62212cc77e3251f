/** One way to end several subscriptions. */
export const together =
  (...stops: (() => void)[]): (() => void) =>
  () =>
    stops.forEach((stop) => stop());
