/** `work`, done once for each key. What it remembers lasts as long as the returned function. */
export function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined && !known.has(key)) known.set(key, (value = work(key)));
    return value as Value;
  };
}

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
