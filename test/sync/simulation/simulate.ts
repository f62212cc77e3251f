import assert from 'node:assert/strict';
import { SECOND } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { isLive } from '@/domain/userData';
import { openApps } from '../../openApps';
import { settled } from '../../settled';
import { aMoment, inOrder, linkOf, rowsOn, statusOf } from '../household';
import { ONLINE } from '../Network';
import type { Phone } from './Phone';
import { USER_STEPS } from './userSteps';
import { World } from './World';
import { WORLD_STEPS } from './worldSteps';

const STEPS = Object.values({ ...USER_STEPS, ...WORLD_STEPS }).flatMap(([weight, take]) =>
  Array.from({ length: weight }, () => take),
);

/** The conflict rule once more, so that a slip in the app's own cannot hide. */
const rankOf = ({ updatedAt, deleted, rev }: Envelope) => `${updatedAt} ${Number(deleted)} ${rev}`;

const asText = (rows: readonly (object | null)[]) =>
  rows.map((row) => JSON.stringify(row, Object.keys(row ?? {}).sort())).join('\n');

function shownOn({ device }: Phone) {
  const { sessions, categories, plan, settings } = device.data();
  return asText([
    sessions.running,
    ...sessions.finished.all,
    ...categories.all,
    ...plan.all,
    settings,
  ]);
}

function checkRules({ device }: Phone) {
  const { sessions, categories } = device.data();
  assert.ok(sessions.stored.running.all.length - sessions.repairs.length <= 1, 'Two timers run');
  const slots = categories.all.filter((one) => one.isActiveInSlot).map(({ slot }) => slot);
  assert.equal(new Set(slots).size, slots.length, 'Two categories are active in one slot');
}

/** Ends the faults, and leaves the rest to the app's own timers. */
async function calmDown(world: World) {
  world.network.route = ONLINE;
  world.inFlight.forEach(ONLINE);
  for (const phone of world.phones) {
    phone.device.foreground.set(true);
    world.turnOn(phone);
  }
  for (let round = 0; round < 4; round++) {
    await world.runTimers(30 * SECOND);
    await aMoment();
  }
}

function checkEnd({ phones, network, key, stops }: World, promised: readonly Envelope[]) {
  const onServer = asText(inOrder(network.server.rowsOf(key)));
  for (const phone of phones) {
    const { problem, waitingCount, unreadCount } = statusOf(phone.device);
    const isAtRest = !problem && !waitingCount && !unreadCount && !linkOf(phone.device).joining;
    assert.ok(isAtRest, 'A phone has not finished syncing');
    assert.equal(asText(rowsOn(phone.device)), onServer, 'A phone and the server differ');
    checkRules(phone);
    for (const version of promised) {
      const final = phone.app.archive.get(version);
      assert.ok(final && rankOf(final) >= rankOf(version), 'A saved change was lost');
      const isUndone =
        stops.has(version.rev) && isLive(final, 'session') && final.state !== 'finished';
      assert.ok(!isUndone, 'A stale timer undid a Stop');
    }
  }
  assert.equal(new Set(phones.map(shownOn)).size, 1, 'The phones show different things');
}

/** Lives one random history on the real client, under fake timers. Throws if it ends wrongly. */
export async function simulate(seed: number) {
  const world = new World(seed);
  const { random, phones, network, key } = world;
  try {
    for (let count = random.integer(2, 5); count > 0; count--) await world.addPhone();
    phones.slice(random.integer(0, 1)).forEach((phone) => world.turnOn(phone));

    for (let count = random.integer(40, 300); count > 0; count--) {
      const phone = random.pick(phones);
      await random.pick(STEPS)(world, phone);
      phone.noteRows();
      await world.runTimers(random.integer(0, 1));
      phones.forEach(checkRules);
    }

    for (const phone of phones) if (phone.isDiskStuck) await phone.kill();
    const promised = phones.flatMap(({ saved, device }) => [...saved.values(), ...rowsOn(device)]);
    const onServer = network.server.rowsOf(key);
    await calmDown(world);
    checkEnd(world, [...promised, ...onServer]);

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
