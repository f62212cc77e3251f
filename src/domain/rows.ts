import * as z from 'zod/mini';
import { countCodePoints } from '@/core/text';
import { envelopeSchema, isoTimeSchema, type Shaped } from './envelope';
import {
  APPEARANCES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAN_MIN,
  MIN_PLAN_MIN,
  SLOTS,
} from './limits';

const textOf = (least: number, most: number): z.ZodMiniString =>
  z.string().check(z.refine((text) => text.length >= least && countCodePoints(text) <= most));

const live = { ...envelopeSchema.shape, deleted: z.literal(false) };

const category = {
  ...live,
  kind: z.literal('category'),
  name: textOf(1, MAX_NAME_LENGTH),
  slot: z.literal(SLOTS),
  isActiveInSlot: z.boolean(),
  archived: z.boolean(),
  createdAt: isoTimeSchema,
  /** Its namesake from another device, which readers use in its place. */
  mergedInto: z.nullish(z.guid()),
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
};
const running = { ...anySession, state: z.literal('running') };
const finished = { ...anySession, state: z.literal('finished'), actualEnd: isoTimeSchema };
const discarded = { ...anySession, state: z.literal('discarded') };

const planItem = {
  ...live,
  kind: z.literal('planItem'),
  categoryId: z.guid(),
  start: isoTimeSchema,
  durationMin: z.int().check(z.gte(MIN_PLAN_MIN), z.lte(MAX_PLAN_MIN)),
  weekStart: z.iso.date(),
  /** Its start before an overrun pushed it later, which a copy of the week keeps. */
  usualStart: z.nullish(isoTimeSchema),
};

const settings = {
  ...live,
  kind: z.literal('settings'),
  id: z.literal('settings'),
  appearance: z.enum(APPEARANCES),
  soundId: z.string(),
  remindAtEnd: z.boolean(),
  remindBefore5: z.boolean(),
};

const tombstone = {
  ...envelopeSchema.shape,
  kind: z.enum(['category', 'session', 'planItem', 'settings']),
  deleted: z.literal(true),
};

export type Category = Shaped<typeof category>;
export type RunningSession = Shaped<typeof running>;
export type FinishedSession = Shaped<typeof finished>;
export type DiscardedSession = Shaped<typeof discarded>;
export type Session = RunningSession | FinishedSession | DiscardedSession;
export type PlanItem = Shaped<typeof planItem>;
export type SettingsRow = Shaped<typeof settings>;
export type Tombstone = Shaped<typeof tombstone>;
export type LiveRow = Category | Session | PlanItem | SettingsRow;
export type Row = LiveRow | Tombstone;

/** Checks a row from outside. Fields that this version does not know stay as they came. */
export const rowSchema: z.ZodMiniType<Row> = z.discriminatedUnion('deleted', [
  z.object(tombstone),
  z.discriminatedUnion('kind', [
    z.looseObject(category),
    z.discriminatedUnion('state', [
      z.looseObject(running),
      z
        .looseObject(finished)
        .check(z.refine((session) => session.actualEnd >= session.actualStart)),
      z.looseObject(discarded),
    ]),
    z.looseObject(planItem),
    z.looseObject(settings),
  ]),
]);
