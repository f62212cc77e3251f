import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { createByteBudget } from '../byteBudget';

/** A key in capitals has a copy on the server. */
function aClaim(key: string, bytes: number, { endsWhenCutOff = true } = {}) {
  let resolve: () => void;
  const claim = {
    caller: { key, isKnown: key === key.toUpperCase() },
    bytes,
    hasEnded: false,
    ended: new Promise<void>((end) => (resolve = end)),
    end() {
      claim.hasEnded = true;
      resolve();
    },
    cutOff: () => endsWhenCutOff && claim.end(),
  };
  return claim;
}

it.each([
  ['refuses the later of two equals', ['A', 60], ['B', 60], false],
  ['cuts off the key that holds more', ['A', 70], ['B', 40], true],
  ['cuts off an unknown key for a known one that asks for more', ['a', 40], ['B', 70], true],
  ['never cuts off a known key for an unknown one', ['A', 100], ['b', 1], false],
  ['lets a small first push past a stranger', ['a', 100], ['b', 1], true],
  ['leaves a key’s earlier request alone', ['A', 100], ['A', 1], false],
] as const)('when it runs short, %s', async (_name, first, second, isGranted) => {
  const [budget, earlier] = [createByteBudget(100), aClaim(...first)];
  await budget(earlier);
  expect([await budget(aClaim(...second)), earlier.hasEnded]).toEqual([isGranted, isGranted]);
});

it('hands memory on only once it is free', async () => {
  const [budget, inQuery] = [createByteBudget(100), aClaim('a', 100, { endsWhenCutOff: false })];
  await budget(inQuery);
  const granted = budget(aClaim('B', 10));
  expect(await Promise.race([granted, setImmediate()])).toBeUndefined();
  inQuery.end();
  expect(await granted).toBe(true);
});

it('never gives out too much, nor denies a known key its equal share', async () => {
  const step = fc.tuple(
    fc.constantFrom(...'ABCDefgh'),
    fc.integer({ min: 1, max: 60 }),
    fc.nat(20),
  );
  const holds = fc.asyncProperty(fc.array(step, { size: 'medium' }), async (steps) => {
    const budget = createByteBudget(100);
    const granted: ReturnType<typeof aClaim>[] = [];
    for (const [key, bytes, ending] of steps) {
      const [modest, claim] = [aClaim('OWN', 20), aClaim(key, bytes)];
      expect(await budget(modest)).toBe(true);
      if (await budget(claim)) granted.push(claim);
      const open = granted.filter(({ hasEnded }) => !hasEnded);
      expect(modest.hasEnded).toBe(false);
      expect(open.reduce((sum, one) => sum + one.bytes, 20)).toBeLessThanOrEqual(100);
      open[ending]?.end();
      modest.end();
      await modest.ended;
    }
  });
  await fc.assert(holds);
});
