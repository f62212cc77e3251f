import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { newRow } from '@/domain/stamps';
import { isLive } from '@/domain/userData';
import type { App } from './app';
import { commit } from './commit';

export function changeSettings(app: App, change: Partial<Settings>): void {
  const row = { kind: 'settings', ...newRow('settings'), ...DEFAULT_SETTINGS } as const;
  const stored = app.archive.get(row);
  commit(app, [{ ...row, ...(isLive(stored, 'settings') && stored), ...change }]);
}
