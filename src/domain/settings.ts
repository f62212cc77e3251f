import type { SettingsRow } from './rows';
import { DEFAULT_SOUND } from './sounds';
import { newEnvelope, revised, type Moment } from './stamps';

export type Settings = Pick<
  SettingsRow,
  'appearance' | 'soundId' | 'remindAtEnd' | 'remindBefore5'
>;

/** Untouched defaults are no row, so a new device overwrites nothing when it joins. */
export const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  soundId: DEFAULT_SOUND,
  remindAtEnd: true,
  remindBefore5: false,
};

export const changedSettings = (
  row: SettingsRow | undefined,
  change: Partial<Settings>,
  moment: Moment,
): SettingsRow =>
  row
    ? revised(row, { ...row, ...change }, moment)
    : { kind: 'settings', ...newEnvelope(moment), id: 'settings', ...DEFAULT_SETTINGS, ...change };
