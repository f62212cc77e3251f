import { seededRandom } from '../../dev/seededRandom';
import { at } from '../rows';
import { expect, test } from './fixtures';
import { CHANGES } from './walk/changes';
import { ERRANDS, stray } from './walk/errands';
import { MENDING_TAPS } from './walk/mending';
import { ACTIONS, Walker } from './walk/Walker';

// The long walk: WALK_ACTIONS=2000 WALK_SEED=2 npx playwright test randomWalk
const LENGTH = Number(process.env.WALK_ACTIONS ?? 320);
/** It walks on past its length until it has reached every kind of action, but no further than this. */
const LONGEST = 3 * LENGTH;
const SEED = Number(process.env.WALK_SEED ?? 1);

/** The day before the clocks go forward, and two days before a new week. */
const START = '2027-03-27T18:00Z';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test(`${LENGTH} random actions from seed ${SEED} break no rule`, async ({ app }, testInfo) => {
  test.setTimeout(LONGEST * 1000);
  const random = seededRandom(SEED);
  const walker = new Walker(app, random, at(START));
  await app.open('/', { time: START });
  await walker.tap(/^Use these$/);

  const missed = () => [
    ...[...ACTIONS, ...Object.keys(CHANGES)].filter((kind) => !walker.reached[kind]),
    ...Object.entries(MENDING_TAPS).flatMap(([kind, tap]) =>
      walker.trail.some((action) => tap.test(action)) ? [] : kind,
    ),
  ];

  // Errands are dealt like cards, to the end of the deck, so that a short walk also meets them all.
  const deck = [];
  while (walker.trail.length < (missed().length > 0 ? LONGEST : LENGTH) || deck.length > 0) {
    if (deck.length === 0) deck.push(...ERRANDS);
    const [errand] = deck.splice(random.integer(0, deck.length - 1), 1);
    await errand(walker);
    while (!walker.oneIn(3)) await stray(walker);
  }

  await testInfo.attach('actions', { body: walker.trail.join('\n') });
  expect(missed(), 'kinds of action that the walk never reached').toEqual([]);
});
