import { MINUTE } from '@/core/time';
import { seededRandom } from '../../dev/seededRandom';
import { at } from '../rows';
import { expect } from './fixtures';
import { test } from './syncFixtures';
import { ERRANDS } from './walk/errands';
import { stray } from './walk/forms';
import { returnToEnglish, syncingWith } from './walk/settings';
import { Walker, type Errand } from './walk/Walker';

// The long walk: WALK_ACTIONS=2000 WALK_SEED=2 npx playwright test randomWalk
const LENGTH = Number(process.env.WALK_ACTIONS ?? 320);
const SEED = Number(process.env.WALK_SEED ?? 1);

/** A goal that its own errand misses this often is out of reach, and not merely unlucky. */
const MOST_TRIES = 40;
/** The walk as a whole has no time limit, so a busy machine only makes it longer. */
const LONGEST_ERRAND_MS = 5 * MINUTE;

/** The day before the clocks go forward, and two days before a new week. */
const START = '2027-03-27T18:00Z';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test(`${LENGTH} random actions from seed ${SEED} break no rule`, async ({ app, serverUrl }) => {
  const begunAt = Date.now();
  const random = seededRandom(SEED);
  const walker = new Walker(app, random, at(START));
  const errands = [...ERRANDS, syncingWith(serverUrl)];

  async function run(errand: Errand) {
    test.setTimeout(Date.now() - begunAt + LONGEST_ERRAND_MS);
    const since = walker.trail.length;
    await test.step(`${errand.name}, from action ${since}`, async () => {
      await errand(walker);
      while (!walker.oneIn(3)) await stray(walker);
      await returnToEnglish(walker, since);
    });
  }

  await app.open('/', { time: START });
  await walker.tap(/^Use these$/);

  // Errands are dealt like cards, so that a short walk also meets nearly all of them.
  for (const deck = []; walker.trail.length < LENGTH;) {
    if (deck.length === 0) deck.push(...errands);
    await run(deck.splice(random.integer(0, deck.length - 1), 1)[0]);
  }

  for (let tries = 0; walker.unmetGoals.length > 0 && tries < MOST_TRIES; tries++) {
    const wanted = walker.unmetGoals.map(({ errand }) => errand);
    for (const errand of errands) if (wanted.includes(errand.name)) await run(errand);
    await run(random.pick(errands));
  }

  await test.info().attach('actions', { body: walker.trail.join('\n') });
  expect(
    walker.unmetGoals.map(({ name }) => name),
    'what the walk could not do',
  ).toEqual([]);
});
