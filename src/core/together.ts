export type Unsubscribe = () => void;

/** One way to end several subscriptions. */
export const together =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach((stop) => stop());
