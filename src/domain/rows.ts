import { z } from 'zod';
import { countCodePoints } from '@/core/text';
import { envelopeSchema, isoTimeSchema } from './envelope';
import {
  APPEARANCES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAN_MIN,
  MIN_PLAN_MIN,
  SLOTS,
} from './limits';

const textUpTo = (length: number): z.ZodString =>
  z.string().refine((text) => countCodePoints(text) <= length);

const live = z.object({ ...envelopeSchema.shape, deleted: z.literal(false) });

const category = live.extend({
  kind: z.literal('category'),
  name: textUpTo(MAX_NAME_LENGTH).min(1),
  slot: z.literal(SLOTS),
  isActiveInSlot: z.boolean(),
  archived: z.boolean(),
  createdAt: isoTimeSchema,
  /** Its namesake from another device, which readers use in its place. */
  mergedInto: z.guid().nullish(),
});

const anySession = live.extend({
  kind: z.literal('session'),
  categoryId: z.guid(),
  plannedStart: isoTimeSchema,
  plannedEnd: isoTimeSchema,
  actualStart: isoTimeSchema,
  actualEnd: isoTimeSchema.nullish(),
  note: textUpTo(MAX_NOTE_LENGTH).nullish(),
  sourcePlanItemId: z.guid().nullish(),
  /** The planned end before the first Extend. */
  firstPlannedEnd: isoTimeSchema.nullish(),
  /** Added by hand, so its planned times mean nothing. */
  unplanned: z.boolean().nullish(),
});
const running = anySession.extend({ state: z.literal('running') });
const finished = anySession.extend({ state: z.literal('finished'), actualEnd: isoTimeSchema });
const discarded = anySession.extend({ state: z.literal('discarded') });

const planItem = live.extend({
  kind: z.literal('planItem'),
  categoryId: z.guid(),
  start: isoTimeSchema,
  durationMin: z.int().min(MIN_PLAN_MIN).max(MAX_PLAN_MIN),
  weekStart: z.iso.date(),
  /** Its start before an overrun pushed it later, which a copy of the week keeps. */
  usualStart: isoTimeSchema.nullish(),
});

const settings = live.extend({
  kind: z.literal('settings'),
  id: z.literal('settings'),
  appearance: z.enum(APPEARANCES),
  soundId: z.string(),
  remindAtEnd: z.boolean(),
  remindBefore5: z.boolean(),
});

const tombstone = z.object({
  ...envelopeSchema.shape,
  kind: z.enum(['category', 'session', 'planItem', 'settings']),
  deleted: z.literal(true),
});

export type Category = z.output<typeof category>;
export type RunningSession = z.output<typeof running>;
export type FinishedSession = z.output<typeof finished>;
export type DiscardedSession = z.output<typeof discarded>;
export type Session = RunningSession | FinishedSession | DiscardedSession;
export type PlanItem = z.output<typeof planItem>;
export type SettingsRow = z.output<typeof settings>;
export type Tombstone = z.output<typeof tombstone>;
export type LiveRow = Category | Session | PlanItem | SettingsRow;
export type Row = LiveRow | Tombstone;

/** Checks a row from outside. Fields that this version does not know stay as they came. */
export const rowSchema: z.ZodType<Row> = z.discriminatedUnion('deleted', [
  tombstone,
  z.discriminatedUnion('kind', [
    category.loose(),
    z.discriminatedUnion('state', [
      running.loose(),
      finished.loose().refine((session) => session.actualEnd >= session.actualStart),
      discarded.loose(),
    ]),
    planItem.loose(),
    settings.loose(),
  ]),
]);
