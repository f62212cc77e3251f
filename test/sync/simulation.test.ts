import { simulate } from './simulation/simulate';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 300);

test(
  `${SEED_COUNT} random histories end with the same rows on every device, and none lost`,
  async () => {
    jest.useFakeTimers();
    const seedsByFault: Record<string, number[]> = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
      await simulate(seed).catch(({ message }: Error) => {
        const [fault = ''] = message.split('\n');
        (seedsByFault[fault] ??= []).push(seed);
      });
    }
    const faults = Object.entries(seedsByFault).map(([fault, seeds]) => `${fault}: seeds ${seeds}`);
    expect(faults).toEqual([]);
  },
  60_000 + SEED_COUNT * 1000,
);
