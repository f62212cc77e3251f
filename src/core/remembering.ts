interface Memory<Key, Value> extends Pick<Map<Key, Value>, 'get' | 'has'> {
  set(key: Key, value: Value): unknown;
}

/** `work`, done once for each key. What it remembers lasts as long as the returned function. */
export function remembering<Key, Value>(
  work: (key: Key) => Value,
  known: Memory<Key, Value> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = work(key)));
    return value as Value;
  };
}

/** The same, where a result lasts only as long as the object that it is for. */
export const rememberingWeakly = <Key extends object, Value>(
  work: (key: Key) => Value,
): ((key: Key) => Value) => remembering(work, new WeakMap());

/** `work`, done again only when its inputs are not the very ones that it last had. */
export function rememberingLast<Inputs extends readonly unknown[], Value>(
  work: (...inputs: Inputs) => Value,
): (...inputs: Inputs) => Value {
  let last: { inputs: Inputs; value: Value } | undefined;
  return (...inputs) => {
    if (!last?.inputs.every((input, index) => input === inputs[index]))
      last = { inputs, value: work(...inputs) };
    return last.value;
  };
}
