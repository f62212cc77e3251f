import { expect } from '@playwright/test';
import { MINUTE } from '@/core/time';
import { SLOTS } from '@/domain/limits';
import { glide } from '../planGrid';
import { mouse } from '../pointers';
import {
  choose,
  goTo,
  LENGTHS,
  minutes,
  NAMES,
  NOTES,
  perhapsUndo,
  RECORD,
  submit,
  typeInstant,
} from './forms';
import { MENDING } from './mending';
import { PLANNING, SCOPE } from './planning';
import { REVIEWING } from './reviewing';
import { SETTINGS } from './settings';
import type { Errand, Walker } from './Walker';

const PLAN_ITEM = /day \d\d:\d\d, /;

async function drag({ app }: Walker, from, by) {
  const pointer = await mouse(app.page);
  await pointer.down(from);
  await glide(pointer, from, { x: from.x + by.x, y: from.y + by.y }, 4);
  await pointer.up();
}

async function start(walker: Walker) {
  const { app, random } = walker;
  await goTo(walker, 'Dial');
  if (walker.running) return;
  const sweep = {
    slot: random.pick(SLOTS),
    from: random.integer(0, 359),
    by: random.integer(-10, 120),
  };
  await walker.act('drag the dial', JSON.stringify(sweep), () => app.sweep(sweep));
  if (!(await walker.tap(/^Start…$/))) return;
  await choose(walker);
  await submit(walker, () => walker.type('Duration', random.pick(LENGTHS)), /^Start$/);
}

/** Taps what ends the running session, and says which end is meant if that is asked. */
async function end(walker: Walker, button: RegExp) {
  await walker.tap(button);
  if (await walker.find(/^Record all/)) await walker.tap(/^(Record all|Finished at)/);
}

async function fillRecord(walker: Walker) {
  const begun = walker.now - minutes(walker, -30, walker.oneIn(2) ? 300 : 5000);
  await typeInstant(walker, 'Start', begun);
  await typeInstant(walker, 'Finish', begun + walker.random.pick([-5, 2, 3, 3, 40, 90]) * MINUTE);
  await walker.type('Note', walker.random.pick(NOTES));
}

async function fillCategory(walker: Walker) {
  const { random } = walker;
  await walker.type('Name', walker.oneIn(2) ? random.pick(NAMES) : `読書 ${random.integer(1, 99)}`);
  await choose(walker);
}

async function openCategories(walker: Walker) {
  await goTo(walker, 'Dial');
  await walker.tap(/^Categories$/);
}

export const ERRANDS: Errand[] = [
  async function timeSomething(walker) {
    await start(walker);
    await walker.tap(/^Extend/);
    await walker.wait(minutes(walker, 3, 300));
    if (walker.oneIn(3)) await walker.tap(/from now$/);
    if (walker.oneIn(2) && (await walker.tap(/^(Pick a time|Finished at)/)))
      await submit(walker, () =>
        typeInstant(walker, 'Finish', walker.now - minutes(walker, -30, 300)),
      );
    else await end(walker, /^Stop$/);
    await walker.tap(/^(Move later|Keep the plan)$/);
  },
  async function giveUp(walker) {
    await start(walker);
    await walker.wait(minutes(walker, 1, 4));
    await walker.tap(/^(Stop|Discard)$/);
    await walker.tap(/^Discard$/);
  },
  async function relaunchWithTimer(walker) {
    await start(walker);
    await walker.wait(minutes(walker, 1, 60));
    await walker.reload('/');
    await expect(walker.app.button('Stop')).toHaveCount(walker.running ? 1 : 0);
  },
  async function correctTimer(walker) {
    await start(walker);
    await walker.wait(minutes(walker, 10, 40));
    await walker.tap(/change category or start$/);
    await submit(walker, () => typeInstant(walker, 'Start', walker.now - minutes(walker, -5, 45)));
  },
  async function beInterrupted(walker) {
    await start(walker);
    for (const choice of [/^Switch to/, /^Switch to/, /^Resume/]) {
      await walker.tap(/^Switch$/);
      await end(walker, choice);
      await walker.wait(minutes(walker, 2, 15));
      if (await walker.tap(/^Add a note$/))
        await submit(walker, () => walker.type('Note', walker.random.pick(NOTES)));
    }
  },
  async function workAndRest(walker) {
    await goTo(walker, 'Dial');
    await end(walker, /^Stop$/);
    await walker.wait(minutes(walker, 1, 60));
    if (!(await walker.tap(/^Start(?! (now|late)$)/))) return;
    await walker.tap(/^Since|earlier$/);
    if (walker.oneIn(5) && (await walker.tap(/^Only record/))) return;
    await walker.tap(/^Then/);
    await walker.tap(/^Then /);
    await walker.tap(/^Start$/);
    await walker.wait(minutes(walker, 30, 150));
    // The timer offers what follows for half an hour, and Switch at any time.
    if (walker.oneIn(2)) await walker.tap(/^Switch$/);
    await end(walker, /^Start .* (minutes|hours?)$/);
    await end(walker, /^Stop$/);
  },
  async function addRecord(walker) {
    await goTo(walker, 'History');
    await walker.tap(/^Add a past session$/);
    await submit(walker, () => fillRecord(walker));
  },
  async function editRecord(walker) {
    await goTo(walker, 'History');
    if (!(await walker.tap(RECORD))) return;
    await choose(walker);
    await submit(walker, () => fillRecord(walker));
    await perhapsUndo(walker);
  },
  async function deleteRecord(walker) {
    await goTo(walker, 'History');
    const row = await walker.find(RECORD);
    if (!row) return;
    await walker.act('swipe', row.name, () => drag(walker, { ...row, x: 340 }, { x: -280, y: 0 }));
    await walker.tap(/^Undo$/);
    if (walker.oneIn(2) && (await walker.tap(RECORD))) await walker.tap(/^Delete$/);
  },
  ...MENDING,
  async function planAndStart(walker) {
    await goTo(walker, 'Plan');
    await walker.tap(/^Add to plan$/);
    await typeInstant(walker, 'Start', walker.now + minutes(walker, -12, 14));
    await walker.tap(/./, '[role=checkbox]');
    await submit(walker, () => walker.type('Duration', walker.random.pick(LENGTHS)));
    await walker.tap(/^Start now$/);
    await walker.tap(/^Stop and start$/);
  },
  async function rearrangePlan(walker) {
    const { random } = walker;
    await goTo(walker, 'Plan');
    await walker.tap(/^Show as a grid$/);
    await walker.tap(/^Copy \d+ item/);
    const item = await walker.find(PLAN_ITEM);
    if (!item) return;
    const by = { x: random.integer(-100, 100), y: random.pick([-90, -40, 40, 90]) };
    await walker.act('drag the grid', item.name, () => drag(walker, item, by));
    await walker.tap(SCOPE);
    if (await walker.tap(PLAN_ITEM)) await walker.tap(/^Delete$/);
    await walker.tap(SCOPE);
    await perhapsUndo(walker);
  },
  ...PLANNING,
  async function addAndArchiveCategory(walker) {
    await openCategories(walker);
    await walker.tap(/^Add category/);
    await submit(walker, () => fillCategory(walker));
    if (await walker.tap(/^Edit /)) await walker.tap(/^Archive$/);
    if (walker.oneIn(2)) await walker.tap(/^(Undo$|Bring back)/);
  },
  async function editCategory(walker) {
    await openCategories(walker);
    await walker.tap(/^Edit /);
    await submit(walker, () => fillCategory(walker));
    await walker.tap(/./, '[role=radio][aria-checked=false]');
  },
  ...REVIEWING,
  ...SETTINGS,
];
