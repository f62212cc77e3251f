import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/core/time';
import type { Envelope } from '@/domain/envelope';
import { keepClockTimes } from '@/state/travel';
import { settled } from '../../settled';
import { flyTo } from '../../timetable';
import { hostOf } from '../household';
import type { Call } from '../Network';
import { by, withOneOf, type Steps } from './step';
import type { World } from './World';

const CLOCK_ERRORS = [0, 0, -10 * MINUTE, 2 * HOUR, -DAY, 365 * DAY, -40 * 365 * DAY];

const settleCall = (settle: (call: Call, world: World) => unknown) => (world: World) =>
  withOneOf(world, world.inFlight, (call) => {
    world.inFlight.splice(world.inFlight.indexOf(call), 1);
    settle(call, world);
  });

/** Ends a pull after a few rows, as the server does after a thousand. */
function replyInShortPages(call: Call, { network, random, key }: World) {
  const { rows, ...page } = call.serve().body as { rows?: Envelope[]; mark?: string };
  const container = network.server.backup().get(key);
  const kept = rows?.slice(0, random.integer(1, 4));
  const last = kept?.at(-1);
  const stored = last && container?.rows.get(`${last.kind}/${last.id}`);
  // The stamps are known only if nothing has happened since the server answered.
  if (!stored || container?.marks.at(-1) !== page.mark) return call.reply();
  call.reply({ status: 200, body: { ...page, rows: kept, next: toIso(stored.stamp), more: true } });
}

function loseReply(call: Call) {
  call.serve();
  call.fail();
}

/** Aims a kill between the writes that a reply sets off, whose order matters most. */
async function killOnReply(call: Call, { phones, random }: World) {
  const phone = phones.find(({ device }) => hostOf(device) === call.host);
  phone?.stickDiskAfter(random.integer(1, 3));
  call.reply();
  await settled();
  await phone?.kill();
}

export const WORLD_STEPS: Steps = {
  travel: [
    1,
    by('travel', ({ random }, { app, device }) => {
      flyTo(device, random.pick(['UTC', 'UTC', 'Asia/Tokyo']));
      return keepClockTimes(app).undo;
    }),
  ],
  reply: [60, settleCall((call) => call.reply())],
  replyInShortPages: [10, settleCall(replyInShortPages)],
  serveAndDelayReply: [8, (world) => withOneOf(world, world.inFlight, (call) => call.serve())],
  loseRequest: [3, settleCall((call) => call.fail())],
  loseReply: [3, settleCall(loseReply)],
  refuse: [
    2,
    settleCall((call, { random }) =>
      call.reply({ status: random.pick([401, 429, 500]), body: {} }),
    ),
  ],
  runTimers: [4, (world) => world.runTimers(world.random.pick([2, 4, 11, 30]) * SECOND)],
  passMinutes: [12, (world) => (world.now += world.random.integer(1, 20) * MINUTE)],
  setClockWrong: [2, ({ random }, phone) => (phone.clockErrorMs = random.pick(CLOCK_ERRORS))],
  setServerClockWrong: [1, (world) => (world.serverClockErrorMs = world.random.pick(CLOCK_ERRORS))],
  stickDisk: [2, ({ random }, phone) => phone.stickDiskAfter(random.integer(0, 4))],
  kill: [3, (_, phone) => phone.kill()],
  killOnReply: [8, settleCall(killOnReply)],
  backUpPhone: [1, (_, phone) => phone.backUp()],
  restorePhone: [1, ({ random }, phone) => phone.restore({ losesKey: random.pick([true, false]) })],
  damageChunk: [
    1,
    ({ random }, phone) =>
      phone.damage(random.pick(['session', 'category', 'planItem', 'settings'])),
  ],
  backUpServer: [2, (world) => world.serverBackups.push(world.network.server.backup())],
  restoreServer: [
    2,
    ({ network, random, serverBackups }) => network.server.restore(random.pick(serverBackups)),
  ],
};
