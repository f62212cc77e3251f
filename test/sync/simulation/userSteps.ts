import assert from 'node:assert/strict';
import { wallTimeOf } from '@/core/calendar';
import { DAY, fromIso, MINUTE } from '@/core/time';
import { mergeTargetsOf } from '@/domain/categories/removal';
import { APPEARANCES } from '@/domain/limits';
import { draftOf } from '@/domain/plan/planItem';
import { isInSeries } from '@/domain/plan/seriesIndex';
import { shiftToOffer } from '@/domain/plan/shift';
import { sessionPlanFor } from '@/domain/plan/startFromPlan';
import { startableItems } from '@/domain/plan/verdicts';
import { earlierStarts, lastStopBefore } from '@/domain/sessions/earlierStarts';
import { suggestedSplit } from '@/domain/sessions/editing/split';
import { historyLines } from '@/domain/sessions/historyLines';
import { resumableRecords, resumedPlan } from '@/domain/sessions/resume';
import type { SessionPlan } from '@/domain/sessions/session';
import { SOUNDS } from '@/domain/sounds';
import {
  activateCategory,
  archiveCategory,
  bringBackCategory,
  deleteCategory,
  mergeCategory,
  saveCategory,
} from '@/state/actions/categoryActions';
import {
  copyWeekBefore,
  deletePlanItem,
  movePlanItem,
  savePlanItem,
} from '@/state/actions/planActions';
import {
  addRecord,
  correctSession,
  deleteRecord,
  editRecord,
  splitRecord,
} from '@/state/actions/recordActions';
import {
  carryOnSeries,
  changeSeries,
  deleteWithFollowing,
  startSeries,
} from '@/state/actions/seriesActions';
import { changeSettings } from '@/state/actions/settingsActions';
import { acceptShift } from '@/state/actions/shiftActions';
import { runningSession, sendToTimer } from '@/state/actions/timerActions';
import type { LoadedApp } from '@/state/loadData';
import { discardSession, extendSession, startSession, stopSession } from '@test/timerSteps';
import { at } from '../../rows';
import type { Phone } from './Phone';
import { by, withOneOf, type Steps } from './step';
import type { World } from './World';

const categories = ({ device }: Phone) =>
  device.data().categories.all.filter((one) => !one.archived);
const archived = ({ device }: Phone) => device.data().categories.all.filter((one) => one.archived);
const records = ({ device }: Phone) => device.data().sessions.finished.all;
const timer = ({ app }: Phone) => [runningSession(app) ?? []].flat();
const planItems = ({ device }: Phone) => device.data().plan.all;
const seriesItems = (phone: Phone) => planItems(phone).filter(isInSeries);

/** An edit by hand of one of the things that a phone shows. */
const edit = <Item>(
  shown: (phone: Phone) => readonly Item[],
  act: (app: LoadedApp, item: Item, world: World) => unknown,
) =>
  by('edit', (world, phone) =>
    withOneOf(world, shown(phone), (item) => act(phone.app, item, world)),
  );

/** Few names and slots, so that the phones' categories collide. */
const aDraft = ({ random }: World) => ({
  name: random.pick(['Work', 'work', 'Study', random.uuid().slice(-8), random.uuid().slice(-8)]),
  slot: random.pick([1, 2] as const),
  weeklyTarget: random.pick([
    undefined,
    null,
    { bound: 'atLeast', minutes: random.integer(5, 900) },
  ] as const),
});

const near = (time: string, { random }: World) =>
  wallTimeOf(fromIso(time) + random.integer(-20, 20) * MINUTE, 'UTC');

const thisWeek = ({ now, random }: World) => now - random.integer(0, 3 * DAY);

const LUNCH = { categoryId: '00000000-0000-4000-8000-000000000000', start: at('13:00') };

function aPlan({ random }: World, phone: Phone): SessionPlan {
  const categoryId = categories(phone)[0]?.id ?? random.uuid();
  const followedBy = random.pick([null, { categoryId, durationMin: 5, backMin: 30 }]);
  return { categoryId, durationMin: 30, followedBy };
}

function start(world: World, phone: Phone) {
  const now = phone.app.now();
  const earlier = earlierStarts(now, lastStopBefore(phone.device.data().sessions, now));
  const { start: from } = world.random.pick([{ start: now }, { start: now }, ...earlier]);
  const started = startSession(phone.app, { ...aPlan(world, phone), start: from });
  if (started) assert.equal(runningSession(phone.app), started, 'A new timer did not run');
}

/** Ends the timer, if one runs, and starts `plan`, or without one what the timer says follows. */
function switchTo({ app }: Phone, plan?: SessionPlan) {
  const sessionId = runningSession(app)?.id;
  if (!sessionId) return plan && startSession(app, plan);
  const ending = { sessionId, end: app.now() };
  const outcome = sendToTimer(
    app,
    plan ? { type: 'switch', plan, ...ending } : { type: 'next', ...ending },
  );
  if (outcome.type === 'changed')
    assert.equal(runningSession(app)?.id, outcome.running?.id, 'A switch left another timer');
}

const resume = (world: World, phone: Phone) =>
  withOneOf(world, resumableRecords(phone.device.data(), phone.app.now()), (record) =>
    switchTo(phone, resumedPlan(record)),
  );

const correct = edit(timer, (app, session, world) =>
  correctSession(
    app,
    session,
    world.random.pick([
      { start: near(session.actualStart, world) },
      { categoryId: world.random.uuid() },
      { note: world.random.uuid() },
    ]),
  ),
);

const changeRecord = edit(records, (app, record, world) => {
  const changes = world.random.pick([
    { note: world.random.uuid() },
    { categoryId: world.random.uuid() },
    { start: near(record.actualStart, world) },
    { finish: near(record.actualEnd, world) },
  ]);
  const outcome = editRecord(app, record, changes);
  return outcome.ok && outcome.value.undo;
});

const split = edit(records, (app, record, { random }) =>
  splitRecord(app, record, {}, { at: suggestedSplit(record), categoryId: random.uuid() }),
);

const gaps = ({ device }: Phone) =>
  historyLines({ log: device.data().sessions, zone: 'UTC' }, 50).filter(
    ({ kind }) => kind === 'gap',
  );

const fillGap = edit(gaps, (app, { start, end }, { random }) => {
  const outcome = addRecord(app, { start, end, categoryId: random.uuid() }, {});
  if (!outcome.ok) assert.equal(outcome.problem.code, 'future', 'A gap could not be filled');
  return outcome.ok && outcome.value.undo;
});

const takeWayOut = edit(records, (app, record, world) => {
  const outcome = editRecord(app, record, {
    start: near(record.actualStart, world),
    finish: near(record.actualEnd, world),
    wayOut: world.random.pick(['moveEdge', 'shortenNeighbours'] as const),
  });
  return outcome.ok && outcome.value.undo;
});

function addPlanItem(world: World, { app }: Phone) {
  const draft = world.random.pick([LUNCH, { ...LUNCH, start: thisWeek(world) }]);
  return savePlanItem(app, { ...draft, durationMin: 30 }).undo;
}

const changePlanItem = edit(planItems, (app, item, { random }) => {
  const change = random.pick([
    { categoryId: random.uuid() },
    { durationMin: random.integer(1, 144) * 5 },
  ]);
  return savePlanItem(app, { ...draftOf(item), ...change }, { id: item.id }).undo;
});

/** One item that is overdue, and one after it. */
function planToday(world: World, phone: Phone) {
  const { categoryId } = aPlan(world, phone);
  for (const minutes of [-20, 40])
    savePlanItem(phone.app, {
      categoryId,
      start: phone.app.now() + minutes * MINUTE,
      durationMin: 60,
    });
}

const startItem = (world: World, phone: Phone) =>
  withOneOf(world, startableItems(phone.device.data(), phone.app.now()), (item) =>
    switchTo(phone, sessionPlanFor(item)),
  );

const shifts = ({ app, device }: Phone) =>
  [shiftToOffer(device.data(), app.now(), 'UTC') ?? []].flat();

const planATerm = ({ random }: World, { app }: Phone) =>
  startSeries(
    app,
    { ...LUNCH, start: at('2027-01-11T09:00Z'), durationMin: 90 },
    { weekdays: [0], until: random.pick(['2027-01-18', '2027-01-25']) },
  ).undo;

const changeFollowing = edit(seriesItems, (app, item, { random }) => {
  const change = random.pick([
    { label: random.uuid() },
    { start: fromIso(item.start) + random.integer(-1500, 1500) * MINUTE },
  ]);
  return changeSeries(app, { ...draftOf(item), ...change }, { id: item.id }).undo;
});

const mergeIntoAnother = edit(categories, (app, source, world) =>
  withOneOf(world, mergeTargetsOf(app.data.getState().categories, source), (target) =>
    mergeCategory(app, source, target),
  ),
);

const chooseSetting = ({ random }: World, { app }: Phone) =>
  changeSettings(
    app,
    random.pick([
      { appearance: random.pick(APPEARANCES) },
      { soundId: random.pick(SOUNDS) },
      { remindBefore5: random.pick([true, false]) },
      { remindOfPlan: random.pick([true, false]) },
    ]),
  );

function undo(_: World, phone: Phone) {
  phone.undo?.();
  phone.undo = undefined;
}

/** A new action needs only a line here: `by` and `edit` write what it changes into the diary. */
export const USER_STEPS: Steps = {
  start: [8, by('edit', start)],
  stop: [5, by('stop', (_, { app }) => stopSession(app))],
  switch: [3, by('stop', (world, phone) => switchTo(phone, aPlan(world, phone)))],
  nextPhase: [2, by('stop', (_, phone) => switchTo(phone))],
  resume: [4, by('stop', resume)],
  discard: [2, by('discard', (_, { app }) => discardSession(app))],
  extend: [3, by('extend', (_, { app }) => extendSession(app))],
  correct: [3, correct],
  changeRecord: [8, changeRecord],
  split: [3, split],
  fillGap: [2, fillGap],
  takeWayOut: [4, takeWayOut],
  deleteRecord: [2, edit(records, deleteRecord)],
  undo: [3, by('undo', undo)],
  addCategory: [3, by('edit', (world, { app }) => saveCategory(app, aDraft(world)))],
  changeCategory: [2, edit(categories, (app, one, world) => saveCategory(app, aDraft(world), one))],
  activate: [2, edit(categories, activateCategory)],
  archive: [1, edit(categories, archiveCategory)],
  mergeCategory: [2, mergeIntoAnother],
  deleteCategory: [2, edit(categories, deleteCategory)],
  bringBack: [1, edit(archived, bringBackCategory)],
  addPlanItem: [2, by('edit', addPlanItem)],
  changePlanItem: [2, changePlanItem],
  movePlanItem: [
    1,
    edit(planItems, (app, { id }, world) => movePlanItem(app, id, thisWeek(world))),
  ],
  deletePlanItem: [1, edit(planItems, (app, { id }) => deletePlanItem(app, id))],
  copyWeek: [2, by('edit', (_, { app }) => copyWeekBefore(app, '2027-01-11').undo)],
  planToday: [2, by('edit', planToday)],
  startItem: [4, by('stop', startItem)],
  moveLater: [6, edit(shifts, acceptShift)],
  startSeries: [2, by('edit', planATerm)],
  changeFollowing: [2, changeFollowing],
  deleteFollowing: [1, edit(seriesItems, (app, { id }) => deleteWithFollowing(app, id)?.undo)],
  carryOn: [1, edit(seriesItems, (app, item) => carryOnSeries(app, item).undo)],
  chooseSetting: [2, by('edit', chooseSetting)],
  turnOn: [4, (world, phone) => world.turnOn(phone)],
  turnOff: [1, (_, { app }) => void app.sync.turnOff()],
  syncNow: [6, (_, { app }) => void app.sync.syncNow()],
  switchApps: [2, (_, { device }) => device.foreground.set(!device.foreground.isActive())],
};
