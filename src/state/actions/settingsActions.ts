import { settingsDefaultsFor, type Settings } from '@/domain/settings';
import { newRow } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import type { App } from '../app';
import { commit } from '../commit';

export function changeSettings(app: App, change: Partial<Settings>): void {
  const row = { kind: 'settings', ...newRow('settings') } as const;
  const stored = app.archive.get(row);
  const chosen = isLive(stored, 'settings') ? stored : undefined;
  commit(app, [{ ...row, ...settingsDefaultsFor(chosen), ...chosen, ...change }]);
}
