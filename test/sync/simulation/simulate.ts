import assert from 'node:assert/strict';
import { SECOND } from '@/core/time';
import { openApps } from '../../openApps';
import { settled } from '../../settled';
import { aMoment, inOrder, linkOf, rowsOn, statusOf } from '../household';
import { ONLINE } from '../Network';
import { judge } from './judge';
import type { Phone } from './Phone';
import { USER_STEPS } from './userSteps';
import { World } from './World';
import { WORLD_STEPS } from './worldSteps';

const STEPS = Object.values({ ...USER_STEPS, ...WORLD_STEPS }).flatMap(([weight, take]) =>
  Array.from({ length: weight }, () => take),
);

const asStored = (value: unknown) => JSON.parse(JSON.stringify(value));

function shownOn({ device }: Phone) {
  const { sessions, categories, plan, settings } = device.data();
  return asStored([
    sessions.running,
    ...sessions.finished.all,
    ...categories.all,
    ...plan.all,
    settings,
  ]);
}

function checkRules({ device }: Phone) {
  const { sessions, categories, plan } = device.data();
  assert.ok(sessions.timers.all.length <= 1, 'Two timers run');
  const names = categories.all.map(({ name }) => name.toLowerCase());
  assert.equal(new Set(names).size, names.length, 'Two categories have one name');
  const items = device
    .data()
    .plan.all.map(({ categoryId, start, durationMin, label }) =>
      [categoryId, start, durationMin, label].join(),
    );
  assert.equal(new Set(items).size, items.length, 'A plan item is there twice');
  const slots = categories.all.filter((one) => one.isActiveInSlot).map(({ slot }) => slot);
  assert.equal(new Set(slots).size, slots.length, 'Two categories are active in one slot');
  const made = new Set(rowsOn(device).map(({ id }) => id));
  for (const { categoryId } of [...sessions.timers.all, ...sessions.finished.all, ...plan.all]) {
    const isListed = categories.all.some((one) => one === categories.byId.get(categoryId));
    assert.ok(isListed || !made.has(categoryId), 'A record or plan item has lost its category');
  }
}

async function waitForSyncs(world: World, count: number) {
  for (let round = 0; round < count; round++) {
    await world.runTimers(30 * SECOND);
    await aMoment();
  }
}

/** Ends the faults, and leaves the rest to the app's own timers. */
async function calmDown(world: World) {
  world.network.route = ONLINE;
  world.inFlight.forEach(ONLINE);
  for (const phone of world.phones) {
    phone.device.foreground.set(true);
    world.turnOn(phone);
  }
  await waitForSyncs(world, 5);
  world.network.calls.length = 0;
  await waitForSyncs(world, 2);
  assert.ok(!world.network.calls.some(({ name }) => name === 'push'), 'The pushes do not end');
}

function checkEnd({ phones, network, key, diary, hasTrueClocks }: World) {
  const onServer = inOrder(network.server.rowsOf(key));
  for (const phone of phones) {
    const { problem, waitingCount, unreadCount } = statusOf(phone.device);
    const isAtRest = !problem && !waitingCount && !unreadCount && !linkOf(phone.device).joining;
    assert.ok(isAtRest, 'A phone has not finished syncing');
    assert.deepEqual(asStored(rowsOn(phone.device)), onServer, 'A phone and the server differ');
    assert.deepEqual(shownOn(phone), shownOn(phones[0]), 'The phones show different things');
    checkRules(phone);
  }
  const promised = new Set(phones.flatMap(({ saved }) => [...saved]));
  judge({ diary, promised, hasTrueClocks }, onServer);
}

/** Lives one random history on the real client, under fake timers. Throws if it ends wrongly. */
export async function simulate(seed: number) {
  const world = new World(seed);
  const { random, phones, network } = world;
  try {
    for (let count = random.integer(2, 5); count > 0; count--) await world.addPhone();
    phones.slice(random.integer(0, 1)).forEach((phone) => world.turnOn(phone));

    for (let count = random.integer(40, 300); count > 0; count--) {
      const phone = random.pick(phones);
      await random.pick(STEPS)(world, phone);
      await world.runTimers(random.integer(0, 1));
    }

    for (const phone of phones) if (phone.isDiskStuck) await phone.kill();
    await calmDown(world);
    checkEnd(world);

    const shown = phones.map(shownOn);
    network.route = () => {};
    for (const phone of phones) await phone.kill();
    assert.deepEqual(phones.map(shownOn), shown, 'A relaunch changed what a phone shows');
  } finally {
    openApps.forEach((app) => app.close());
    openApps.clear();
    await settled();
  }
}
