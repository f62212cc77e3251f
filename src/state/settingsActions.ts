import { isLive } from '@/domain/records';
import { changedSettings, type Settings } from '@/domain/settings';
import type { App } from './app';
import { commit } from './commit';

export function changeSettings(app: App, change: Partial<Settings>): void {
  const row = app.archive.get({ kind: 'settings', id: 'settings' });
  commit(app, [changedSettings(isLive(row, 'settings') ? row : undefined, change, app.moment())]);
}
