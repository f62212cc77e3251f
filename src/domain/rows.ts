import * as z from 'zod/mini';
import { countCodePoints } from '@/core/text';
import { envelopeSchema, isoTimeSchema, type Shaped } from './envelope';
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAN_MIN,
  MAX_TARGET_MIN,
  MIN_PLAN_MIN,
  SLOTS,
  TARGET_BOUNDS,
} from './limits';
import { SETTINGS, type Settings } from './settings';

const textOf = (least: number, most: number): z.ZodMiniString =>
  z.string().check(z.refine((text) => text.length >= least && countCodePoints(text) <= most));

const age = z.int().check(z.gte(0));

/** Read and written through `stamps.ts`. */
const stamps = {
  rev: z.string(),
  ago: z.optional(z.record(z.string(), age)),
  rest: z.optional(age),
  hand: z.optional(age),
  end: z.optional(z.enum(['app', 'stop'])),
  reopened: z.optional(z.int()),
  unmade: z.optional(z.boolean()),
  twice: z.optional(z.boolean()),
};

const anyRow = { ...envelopeSchema.shape, stamps: z.optional(z.object(stamps)) };
const live = { ...anyRow, deleted: z.literal(false) };

const weeklyTarget = {
  bound: z.enum(TARGET_BOUNDS),
  minutes: z.int().check(z.gte(MIN_PLAN_MIN), z.lte(MAX_TARGET_MIN)),
};

const category = {
  ...live,
  kind: z.literal('category'),
  name: textOf(1, MAX_NAME_LENGTH),
  slot: z.literal(SLOTS),
  isActiveInSlot: z.boolean(),
  archived: z.boolean(),
  createdAt: isoTimeSchema,
  /** The category that readers use in its place. */
  mergedInto: z.nullish(z.guid()),
  /** The name that it was merged for, if the app merged it. */
  mergedAs: z.nullish(z.string()),
  /** Deleted by the user, and kept in case sync brings a record that has it. */
  removed: z.nullish(z.boolean()),
  weeklyTarget: z.nullish(z.looseObject(weeklyTarget)),
};

const planMinutes = z.int().check(z.gte(MIN_PLAN_MIN), z.lte(MAX_PLAN_MIN));

const nextPhase = {
  categoryId: z.guid(),
  durationMin: planMinutes,
  /** The length to come back with, which a resumed session's own plan would not tell. */
  backMin: planMinutes,
};

const anySession = {
  ...live,
  kind: z.literal('session'),
  categoryId: z.guid(),
  plannedStart: isoTimeSchema,
  plannedEnd: isoTimeSchema,
  actualStart: isoTimeSchema,
  actualEnd: z.nullish(isoTimeSchema),
  note: z.nullish(textOf(0, MAX_NOTE_LENGTH)),
  sourcePlanItemId: z.nullish(z.guid()),
  /** The planned end before the first Extend. */
  firstPlannedEnd: z.nullish(isoTimeSchema),
  /** Added by hand, so its planned times mean nothing. */
  unplanned: z.nullish(z.boolean()),
  /** The session that this one resumes. */
  continuesId: z.nullish(z.guid()),
  /** What to offer at the planned end. */
  followedBy: z.nullish(z.looseObject(nextPhase)),
};
const running = { ...anySession, state: z.literal('running') };
const finished = { ...anySession, state: z.literal('finished'), actualEnd: isoTimeSchema };
const discarded = { ...anySession, state: z.literal('discarded') };

const placeInSeries = {
  id: z.guid(),
  /** The day that the item stands for, even after it alone has been moved to another. */
  day: z.iso.date(),
  /** The days that the series falls on around this item, with 0 for Monday. */
  weekdays: z.array(z.int().check(z.gte(0), z.lte(6))),
  /** Added after the series' end, where a change made on another device may have missed it. */
  isCarriedOn: z.optional(z.boolean()),
  /** When each part of the item that it copies had last changed. It missed no change before that. */
  copiedStamps: z.optional(z.record(z.string(), z.int())),
  /** When the user ended the series here. The plan then does not offer to carry it on. */
  endedAt: z.optional(z.int()),
};

const planItem = {
  ...live,
  kind: z.literal('planItem'),
  categoryId: z.guid(),
  start: isoTimeSchema,
  durationMin: planMinutes,
  weekStart: z.iso.date(),
  /** Its start before an overrun pushed it later, which a copy of the week keeps. */
  usualStart: z.nullish(isoTimeSchema),
  /** Where its clock time was chosen. */
  zone: z.nullish(z.string()),
  label: z.nullish(textOf(0, MAX_LABEL_LENGTH)),
  series: z.nullish(z.looseObject(placeInSeries)),
  /** The delay that last pushed it later, so that a second device does not offer that again. */
  movedFor: z.nullish(z.string()),
};

const settings = { ...live, kind: z.literal('settings'), id: z.literal('settings') };

export const tombstoneFields = { ...anyRow, deleted: z.literal(true) };

export type StoredStamps = Shaped<typeof stamps>;
export type WeeklyTarget = Shaped<typeof weeklyTarget>;
export type Category = Shaped<typeof category>;
export type RunningSession = Shaped<typeof running>;
export type FinishedSession = Shaped<typeof finished>;
export type DiscardedSession = Shaped<typeof discarded>;
export type Session = RunningSession | FinishedSession | DiscardedSession;
export type PlaceInSeries = Shaped<typeof placeInSeries>;
export type PlanItem = Shaped<typeof planItem>;
export type SettingsRow = Shaped<typeof settings> & Partial<Settings>;
export type Tombstone = Shaped<typeof tombstoneFields> & Pick<LiveRow, 'kind'>;
export type LiveRow = Category | Session | PlanItem | SettingsRow;
export type Row = LiveRow | Tombstone;

export const categorySchema = z.looseObject(category);

export const sessionSchema = z.discriminatedUnion('state', [
  z.looseObject(running),
  z.looseObject(finished).check(z.refine((session) => session.actualEnd >= session.actualStart)),
  z.looseObject(discarded),
]);

export const planItemSchema = z.looseObject(planItem);

export const settingsSchema = z.looseObject({
  ...settings,
  ...Object.fromEntries(
    Object.entries(SETTINGS).map(([name, { schema }]) => [name, z.optional(schema(z))]),
  ),
});
