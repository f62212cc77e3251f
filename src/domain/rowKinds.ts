import type * as z from 'zod/mini';
import type { IsoTime } from '@/core/time';
import { categorySchema, planItemSchema, sessionSchema, settingsSchema } from './rows';
import type { LiveRow } from './rows';
import { settingsDefaultsFor } from './settings';

type Kind = LiveRow['kind'];

interface RowKind<Live> {
  /** A function, so that zod loads when the first row is checked and not at launch. */
  readonly schema: () => z.ZodMiniType<Live>;
  /**
   * Each field is a part that merges by itself, except these, which only make sense together.
   * Stored stamps name such a part by its first field, so that one must stay first.
   */
  readonly jointParts: readonly (readonly [keyof Live, ...(keyof Live)[]])[];
  /** The times that place a row in the calendar, its start first. Without, it loads at launch. */
  times?(row: Live): IsoTime[];
  /** What a field reads as while the row lacks it. A kind with defaults has them with no row too. */
  defaults?(row?: Live): Partial<Live>;
}

/** In the order of writing, so that a kill never leaves a row without the one that it refers to. */
export const ROW_KINDS: { readonly [Name in Kind]: RowKind<Extract<LiveRow, { kind: Name }>> } = {
  settings: { schema: () => settingsSchema, jointParts: [], defaults: settingsDefaultsFor },
  category: { schema: () => categorySchema, jointParts: [['mergedInto', 'mergedAs']] },
  planItem: {
    schema: () => planItemSchema,
    times: ({ start, usualStart }) => [start, usualStart ?? start],
    jointParts: [['start', 'weekStart', 'usualStart', 'zone']],
  },
  session: {
    schema: () => sessionSchema,
    times: (row) => [
      row.actualStart,
      row.state === 'finished' ? row.actualEnd : row.actualStart,
      row.plannedStart,
      row.plannedEnd,
      row.firstPlannedEnd ?? row.plannedEnd,
    ],
    jointParts: [
      ['state', 'actualEnd'],
      ['plannedEnd', 'firstPlannedEnd'],
    ],
  },
};

export const KINDS = Object.keys(ROW_KINDS) as readonly Kind[];

export const defaultsOf = (row: LiveRow): Partial<LiveRow> =>
  (ROW_KINDS[row.kind] as Pick<RowKind<LiveRow>, 'defaults'>).defaults?.(row) ?? {};
