import type * as Zod from 'zod/mini';
import { WEEKDAYS } from '@/core/days';
import { APPEARANCES } from './limits';
import { DEFAULT_SOUND } from './sounds';

interface Setting<Value> {
  /** It is handed zod, because the launch reads the defaults and must not load that. */
  readonly schema: (z: typeof Zod) => Zod.ZodMiniType<Value>;
  readonly byDefault: Value;
}

const setting = <Value>(
  schema: Setting<Value>['schema'],
  byDefault: NoInfer<Value>,
): Setting<Value> => ({ schema, byDefault });

/** Every setting that syncs. A line here is all that a new one needs. */
export const SETTINGS = {
  appearance: setting((z) => z.enum(APPEARANCES), 'system'),
  firstWeekday: setting((z) => z.enum(WEEKDAYS), 'monday'),
  soundId: setting((z) => z.string(), DEFAULT_SOUND),
  remindAtEnd: setting((z) => z.boolean(), true),
  remindBefore5: setting((z) => z.boolean(), false),
  remindOver30: setting((z) => z.boolean(), true),
  remindOfPlan: setting((z) => z.boolean(), true),
};

export type Settings = {
  readonly [Name in keyof typeof SETTINGS]: (typeof SETTINGS)[Name]['byDefault'];
};

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([name, { byDefault }]) => [name, byDefault]),
) as Settings;

/** Someone who had silenced the planned end before there was a later reminder wants neither. */
export const settingsDefaultsFor = (stored?: Partial<Settings>): Settings => ({
  ...DEFAULT_SETTINGS,
  ...(stored?.remindAtEnd === false && { remindOver30: false }),
});
