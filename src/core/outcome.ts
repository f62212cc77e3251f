/** An expected failure is a value, with a code that the screen turns into words. */
export type Outcome<Value, Problem> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly problem: Problem };

export const accepted = <Value>(value: Value): Outcome<Value, never> => ({ ok: true, value });

export const refused = <const Problem>(problem: Problem): Outcome<never, Problem> => ({
  ok: false,
  problem,
});
