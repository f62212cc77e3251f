import assert from 'node:assert/strict';
import { wallTimeOf } from '@/core/calendar';
import { fromIso, MINUTE } from '@/core/time';
import { APPEARANCES } from '@/domain/limits';
import { addedPlanItem, movedPlanItem } from '@/domain/plan/planItem';
import { tombstoneOf } from '@/domain/stamps';
import {
  activateCategory,
  archiveCategory,
  bringBackCategory,
  saveCategory,
} from '@/state/categoryActions';
import { commit, commitWithUndo } from '@/state/commit';
import { correctSession, deleteRecord, editRecord } from '@/state/recordActions';
import { changeSettings } from '@/state/settingsActions';
import {
  discardSession,
  extendSession,
  runningSession,
  startSession,
  stopSession,
} from '@/state/timerActions';
import type { Phone } from './Phone';
import { withOneOf, type Steps } from './step';
import type { World } from './World';

const categoriesOn = ({ device }: Phone, { archived = false } = {}) =>
  device.data().categories.all.filter((category) => category.archived === archived);
const recordsOn = ({ device }: Phone) => device.data().sessions.finished.all;

/** Few names and slots, so that the phones' categories collide. */
const aDraft = ({ random }: World) => ({
  name: random.pick(['Work', 'work', 'Study', 'Rest', 'Gym']),
  slot: random.pick([1, 2] as const),
});

function start(world: World, phone: Phone) {
  const categoryId = categoriesOn(phone)[0]?.id ?? world.random.uuid();
  const started = startSession(phone.app, { categoryId, durationMin: 30 });
  if (started) assert.equal(runningSession(phone.app), started, 'A new timer did not run');
}

function stop(world: World, { app }: Phone) {
  const ended = stopSession(app);
  if (ended?.state === 'finished') world.stops.add(ended.rev);
  assert.equal(runningSession(app), null, 'A timer ran on after Stop');
}

function discard(_: World, { app }: Phone) {
  discardSession(app);
  assert.equal(runningSession(app), null, 'A timer ran on after Discard');
}

function correct({ random }: World, { app }: Phone) {
  const session = runningSession(app);
  if (!session) return;
  const moved = fromIso(session.actualStart) + random.integer(-20, 20) * MINUTE;
  correctSession(app, session, { start: wallTimeOf(moved, 'UTC') });
  assert.equal(runningSession(app)?.id, session.id, 'A correction ended the timer');
}

function archive(world: World, phone: Phone) {
  withOneOf(world, categoriesOn(phone), (category) => {
    phone.undo = archiveCategory(phone.app, category);
    const heir = category.isActiveInSlot && phone.device.data().categories.active[category.slot];
    assert.ok(!heir, 'Archiving did not grey the ring');
  });
}

function undo(_: World, phone: Phone) {
  const storedRunning = () => phone.device.data().sessions.timers.all;
  const before = storedRunning();
  phone.undo?.();
  phone.undo = undefined;
  assert.ok(
    storedRunning().every((session) => before.includes(session)),
    'Undo set a record running again',
  );
}

export const USER_STEPS: Steps = {
  start: [8, start],
  stop: [5, stop],
  discard: [2, discard],
  extend: [3, (_, { app }) => extendSession(app)],
  correct: [1, correct],
  editRecord: [
    3,
    (world, phone) =>
      withOneOf(world, recordsOn(phone), (record) =>
        editRecord(phone.app, record, { note: world.random.uuid() }),
      ),
  ],
  deleteRecord: [
    2,
    (world, phone) =>
      withOneOf(
        world,
        recordsOn(phone),
        (record) => (phone.undo = deleteRecord(phone.app, record)),
      ),
  ],
  undo: [3, undo],
  addCategory: [4, (world, { app }) => saveCategory(app, aDraft(world))],
  editCategory: [
    2,
    (world, phone) =>
      withOneOf(world, categoriesOn(phone), (one) => saveCategory(phone.app, aDraft(world), one)),
  ],
  activate: [
    2,
    (world, phone) =>
      withOneOf(world, categoriesOn(phone), (one) => activateCategory(phone.app, one)),
  ],
  archive: [1, archive],
  bringBack: [
    1,
    (world, phone) =>
      withOneOf(world, categoriesOn(phone, { archived: true }), (one) =>
        bringBackCategory(phone.app, one),
      ),
  ],
  addPlanItem: [
    1,
    ({ now, random }, { app }) => {
      const draft = { categoryId: random.uuid(), start: now, durationMin: 30 };
      commit(app, [addedPlanItem(draft, 'UTC', app.newId())]);
    },
  ],
  changePlanItem: [
    1,
    (world, phone) =>
      withOneOf(world, phone.device.data().plan.all, (item) => {
        const changes = [movedPlanItem(item, world.now, 'UTC'), tombstoneOf(item)];
        phone.undo = commitWithUndo(phone.app, [world.random.pick(changes)]);
      }),
  ],
  changeSettings: [
    1,
    ({ random }, { app }) => changeSettings(app, { appearance: random.pick(APPEARANCES) }),
  ],
  turnOn: [4, (world, phone) => world.turnOn(phone)],
  turnOff: [1, (_, { app }) => void app.sync.turnOff()],
  syncNow: [6, (_, { app }) => void app.sync.syncNow()],
  switchApps: [2, (_, { device }) => device.foreground.set(!device.foreground.isActive())],
};
