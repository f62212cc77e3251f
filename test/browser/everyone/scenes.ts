import { KEY_RANDOM_BYTES, keyFrom } from '@/domain/sync/syncKey';
import { aCategory, nextId } from '../../rows';
import { join, turnOn } from '../../sync/syncPage';
import type { AppDriver } from '../AppDriver';
import { backupWith, chooseFile } from '../files';
import { atRest } from '../front';
import { arriveFrom, plant } from '../store';
import { long, record, rows, withSeries, withTimer, withTwoSeries } from './awkwardRows';
import { STATISTICS_SCENES } from './statisticsScenes';
import { TABLE_SCENES } from './tableScenes';

/** A button to press, by its name, or anything else to do. */
type Step = string | RegExp | ((app: AppDriver) => Promise<unknown>);

export interface Scene {
  path: string;
  rows?: readonly unknown[];
  time?: string;
  steps?: Step[];
  /** Text which proves that the state was reached. */
  shows: string | RegExp;
}

const type = (label: string, text: string) => (app: AppDriver) =>
  app.control('textbox', label).fill(text);
const tab = (name: Parameters<AppDriver['goToTab']>[0]) => (app: AppDriver) => app.goToTab(name);
const reload = (app: AppDriver) => app.reload();
const denyNotifications = ({ page }: AppDriver) => page.context().grantPermissions([]);
const storeChunk = (text: string) => (app: AppDriver) =>
  plant(app.page, 'sweephand', 'sweephand/rows/session/9', text);

const chooseBackup = (app: AppDriver) =>
  chooseFile(app, `${backupWith([...rows, aCategory('From the backup', 4)])}{"kind":`);

const KEY = keyFrom(new Uint8Array(KEY_RANDOM_BYTES));
const keepOldKey = ({ page }: AppDriver) => plant(page, 'sweephand-secrets', 'sync.key', KEY);
/** The app's own site is no sync server, so syncing with it also shows a failure. */
const ownSite = ({ page }: AppDriver) => new URL(page.url()).origin;
const turnOnSync = (app: AppDriver) => turnOn(app, ownSite(app));
const joinWithKey = (app: AppDriver) => join(app, ownSite(app), KEY);
const mistypeKey = (app: AppDriver) => join(app, 'not an address', 'A'.repeat(28));

const holdChip = async (app: AppDriver) => {
  await app.button(`Start ${long.name}`).hover();
  await app.page.mouse.down();
  await app.page.getByRole('dialog').waitFor();
  await app.page.mouse.up();
};
const manyCategories = [
  ...rows,
  ...[...'ABCDEFGH'].map((letter) => aCategory(`Client ${letter}`, 1, { isActiveInSlot: false })),
];

/** A plan item in the grid, or in the list that large text gets. */
const itemAt = (weekday: string, time: string) =>
  new RegExp(`${weekday} ${time}|${time}–[\\d:]+, ${weekday}`);

const running = withTimer('09:15', '10:30');
const forgotten = { path: '/timer', rows: running, time: '2027-01-09T21:55Z' };
/** Switched after 45 of its 75 minutes, so that the first timer can be resumed. */
const switched = { path: '/', rows: running, steps: ['Switch', /^Switch to .*Side project/] };
const late = { path: '/', time: '10:40' };
const thenSideProject = [`Start ${long.name}`, 'Then…', /^Then .*Side project/];
const term = { path: '/plan', rows: withSeries };
const editor = `/session/${record.id}`;

/** Every screen, sheet and dialog. A scene without `rows` has the awkward ones. */
export const SCENES: Record<string, Scene> = {
  'Dial at first launch': { path: '/', rows: [], shows: 'Use these' },
  'Dial after the other tabs': {
    path: '/history',
    steps: [tab('Plan'), tab('Statistics'), tab('Dial')],
    shows: 'Start now',
  },
  'Dial leading to the starters': {
    path: '/',
    rows: [],
    steps: [(app) => app.sweep({ by: 45 })],
    shows: /^Tap “Use these”/,
  },
  'ring sheet': { path: '/', rows: manyCategories, steps: [holdChip], shows: 'Outer ring' },
  'a form with more categories': {
    path: '/session/new',
    rows: manyCategories,
    steps: ['More'],
    shows: 'Client H',
  },
  'Dial during a drag': {
    path: '/',
    steps: [(app) => app.holdSweep({ by: 57.5 })],
    shows: /usually takes/,
  },
  'Dial after a drag on a grey ring': {
    path: '/',
    steps: [(app) => app.sweep({ slot: 5, by: 45 })],
    shows: 'Assign a category to this colour',
  },
  'Dial offering to move the plan': {
    path: '/',
    rows: running,
    time: '10:35',
    steps: ['Stop'],
    shows: 'Move later',
  },
  'Dial with a late item': { ...late, shows: 'Start late' },
  'Timer after a late start': { ...late, steps: ['Start late'], shows: /^Move the rest of today/ },
  'Plan after a late start': { ...late, steps: ['Start late', tab('Plan')], shows: 'Move later' },
  'Dial with a timer': { path: '/', rows: running, steps: [/^Extend/], shows: /^Runs .* into/ },
  'start sheet': { path: '/', steps: [`Start ${long.name}`], shows: /usually takes/ },

  'start sheet from the last Stop, with a note': {
    path: '/',
    steps: [/^Start .*Side project/, (app) => app.choice('Since 08:40').click(), 'Add a note'],
    shows: 'Only record 1 h 20 m',
  },
  'start sheet asking what follows': {
    path: '/',
    steps: [`Start ${long.name}`, 'Then…', /another length for Wohn/],
    shows: '4 h',
  },
  'Dial offering to resume': {
    path: '/',
    rows: running,
    time: '09:45',
    steps: ['Stop'],
    shows: 'Resume',
  },

  'Timer with a note': {
    ...switched,
    steps: [...switched.steps, 'Add a note', /^Second draft/],
    shows: 'Switch',
  },
  'Timer offering what follows': {
    path: '/',
    steps: [...thenSideProject, 'Start', (app) => app.setTime('11:20')],
    shows: '15 m from now',
  },
  'note sheet': { ...switched, steps: [...switched.steps, 'Add a note'], shows: '0/200' },
  'switch sheet': { ...switched, steps: [...switched.steps, 'Switch'], shows: 'Resume' },
  'sheet asking which end': { ...forgotten, steps: ['Stop'], shows: /^Record all/ },
  'Timer long past its plan': { ...forgotten, shows: 'Pick a time' },
  'finish sheet': { ...forgotten, steps: ['Pick a time'], shows: 'When did you finish?' },
  'correction sheet': { ...forgotten, steps: [/change category/], shows: 'Correct this session' },
  'discard dialog': { ...forgotten, steps: ['Discard'], shows: 'Discard this session?' },
  'length sheet': { ...forgotten, time: '09:00', steps: ['Stop'], shows: 'How long did it last?' },

  'History when empty': { path: '/history', rows: [], shows: 'Go to the dial' },
  'History with a timer': { path: '/', rows: running, steps: [tab('History')], shows: 'Today' },
  'History with no match': {
    path: '/history',
    steps: ['Search and filter', type('Search notes', 'zebra')],
    shows: 'No records match.',
  },
  'History with a search’s total': {
    path: '/history',
    steps: ['Search and filter', type('Search notes', 'wohnung')],
    shows: '11 h 40 m in all',
  },
  'calendar sheet': { path: '/history', steps: ['Jump to a date'], shows: 'January 2027' },
  'calendar sheet with a year’s months': {
    path: '/history',
    steps: ['Jump to a date', 'January 2027'],
    shows: 'Dec',
  },
  'History after a jump': {
    path: '/history',
    steps: ['Jump to a date', 'Previous month', /^Wednesday 30 December/],
    shows: 'Nothing recorded on this day.',
  },
  'Session Edit with the ways out of an overlap': { path: editor, shows: /^Shorten / },
  'split sheet': { path: editor, steps: ['Split'], shows: 'Split in two' },
  'split sheet refusing a time': {
    path: editor,
    steps: ['Split', type('Split at time', '09:00')],
    shows: /^Choose a time from/,
  },
  'long record dialog': {
    path: '/session/new?start=2026-11-01T09:00Z&end=2026-11-03T09:00Z',
    steps: ['Save'],
    shows: 'Longer than a day',
  },
  'Session Edit refusing a time': {
    path: '/history',
    steps: [/07:00–08:05/, type('Finish time', '08:20'), 'Save'],
    shows: /^Overlaps 08:00/,
  },
  'unsaved changes dialog': {
    path: editor,
    steps: [type('Note', 'Chapter 4'), 'Close'],
    shows: 'Keep editing',
  },
  'Add session': { path: '/session/new', shows: 'Save' },
  'Add session with no category': { path: '/session/new', rows: [], shows: 'Add category' },
  'a missing record': { path: `/session/${nextId()}`, shows: 'No such record' },

  'Plan when empty': { path: '/plan', steps: ['Next week'], shows: /^Copy \d+ items/ },
  'Plan as a grid': { path: '/plan', shows: 'Start now' },
  'Plan of one day': { path: '/plan', steps: [/^Show only Tue/], shows: '1 h' },
  'Plan as a list': { path: '/plan', steps: ['Show as a list'], shows: /15:00–16:30/ },
  'plan item sheet': {
    path: '/plan',
    steps: [itemAt('Thursday', '10:10')],
    shows: 'Edit plan item',
  },
  'Plan with targets and a series that ends': { ...term, shows: 'Carry on' },
  'sheet of series to carry on': {
    ...term,
    rows: withTwoSeries,
    steps: ['Carry on'],
    shows: /^Choose the ones/,
  },
  'Plan as lived, as a list': { ...term, steps: ['Show as a list'], shows: 'Skipped' },
  'sheet of a repeating item': {
    ...term,
    steps: [itemAt('Friday', '09:00')],
    shows: 'Plan it that way',
  },
  'dialog asking which of a series': {
    ...term,
    steps: [itemAt('Friday', '09:00'), 'Delete'],
    shows: 'This and following',
  },
  'Dial after a journey': {
    path: '/',
    steps: [({ page }) => arriveFrom(page, 'Asia/Tokyo')],
    shows: 'New time zone',
  },
  'category sheet with a target': {
    ...term,
    path: '/categories',
    steps: [`Edit ${long.name}`],
    shows: 'Hours a week',
  },
  'plan item sheet with no category': {
    path: '/plan',
    rows: [],
    steps: ['Add to plan', 'Save'],
    shows: 'To save, name a category.',
  },
  'dialog over a sheet': {
    path: '/plan',
    steps: ['Add to plan', type('Start time', '18:00'), 'Close'],
    shows: 'Keep editing',
  },
  'switch dialog': { path: '/plan', rows: running, steps: ['Start now'], shows: 'Stop and start' },

  ...STATISTICS_SCENES,

  'Categories over the Dial': { path: '/', steps: ['Categories'], shows: 'Bring back' },
  'category sheet refusing a name': {
    path: '/categories',
    steps: [`Edit ${long.name}`, type('Name', 'An old job with a lengthy name'), 'Save'],
    shows: /^An archived category/,
  },

  'Settings over the Dial': { path: '/', rows: running, steps: ['Settings'], shows: /^Next at/ },
  'Settings with notifications off': {
    path: '/settings',
    steps: [denyNotifications, reload],
    shows: /^Notifications are off/,
  },
  'Appearance over Settings': { path: '/settings', steps: [/^Appearance/], shows: 'Dark' },
  Sound: { path: '/settings/sound', shows: 'Marimba' },
  Language: { path: '/settings/language', shows: 'System' },
  'Week starts on': { path: '/settings/week', shows: 'Sunday' },
  'Export between dates, after a refused file': {
    path: '/settings/export',
    steps: [(app) => chooseFile(app, Buffer.of(0xff)), (app) => app.choice('Dates').click()],
    shows: /isn’t UTF-8/,
  },
  'preview of a backup': { path: '/settings/export', steps: [chooseBackup], shows: 'Will add' },
  'a finished import': {
    path: '/settings/export',
    steps: [chooseBackup, 'Import'],
    shows: 'Undo the import',
  },
  ...TABLE_SCENES,
  Privacy: { path: '/settings/privacy', shows: 'On this device' },

  'Sync when off': { path: '/settings/sync', shows: 'Turn on sync' },
  'Sync with its key': {
    path: '/settings/sync',
    steps: [turnOnSync, 'Show key'],
    shows: /^Unavailable/,
  },
  'address sheet': { path: '/settings/sync', steps: ['Turn on sync'], shows: 'HTTPS only' },
  'join sheet refusing a key': {
    path: '/settings/sync',
    steps: ['Join with a key', mistypeKey],
    shows: 'That key has a typo',
  },
  'erase dialog': { path: '/settings/sync', steps: [turnOnSync, /^Erase/], shows: 'Erase' },
  'replace key dialog': {
    path: '/settings/sync',
    steps: [turnOnSync, 'Join with another key', joinWithKey],
    shows: 'Replace',
  },
  'Dial offering to restore': {
    path: '/',
    rows: [],
    steps: [keepOldKey, reload],
    shows: 'Start fresh',
  },
  'restore sheet': {
    path: '/',
    rows: [],
    steps: [keepOldKey, reload, 'Restore your records'],
    shows: 'Restore',
  },

  'notice of damaged records': { path: '/', steps: [storeChunk('{'), reload], shows: 'Got it' },
  'records of a newer version': {
    path: '/',
    steps: [storeChunk('{"format":99}'), reload],
    shows: 'Update Sweephand',
  },
};

/** Launches the app, unless it shows an `earlier` scene whose steps this one begins with. */
export async function stage(app: AppDriver, scene: Scene, earlier?: Scene) {
  const { path, steps = [], shows, ...options } = scene;
  if (!earlier) await app.open(path, { rows, ...options });
  for (const [index, step] of steps.slice(earlier?.steps?.length).entries()) {
    // A field that has just appeared would take the focus, and the key with it.
    if (index > 0) await atRest(app.page);
    await (typeof step === 'function' ? step(app) : app.button(step).press('Enter'));
  }
  await app.text(shows).first().waitFor();
}
