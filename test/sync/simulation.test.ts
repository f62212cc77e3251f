import * as merge from '@/domain/merge/mergeRow';
import { replaces } from '@/domain/stamps';
import { simulate } from './simulation/simulate';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 300);

async function faultsIn(firstSeed: number, count: number) {
  jest.useFakeTimers();
  const seedsByFault: Record<string, number[]> = {};
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    await simulate(seed).catch(({ message }: Error) => {
      const [fault = ''] = message.split('\n');
      (seedsByFault[fault] ??= []).push(seed);
    });
  }
  return Object.entries(seedsByFault).map(([fault, seeds]) => `${fault}: seeds ${seeds}`);
}

afterEach(() => jest.restoreAllMocks());

test(
  `${SEED_COUNT} random histories end the same on every device, with nothing lost that someone did`,
  async () => expect(await faultsIn(FIRST_SEED, SEED_COUNT)).toEqual([]),
  60_000 + SEED_COUNT * 1000,
);

test('the simulation catches a merge in which whole rows replace each other', async () => {
  jest
    .spyOn(merge, 'mergeRow')
    .mockImplementation((own, pulled) => (replaces(pulled, own) ? pulled : own));
  expect(await faultsIn(1, 20)).toContainEqual(expect.stringMatching(/^A session lost its/));
});
