import { shallow } from 'zustand/vanilla/shallow';
import { changedSettings, type Settings } from '@/domain/settings';
import { isLive } from '@/domain/userData';
import type { App } from './app';
import { commit } from './commit';

export function changeSettings(app: App, change: Partial<Settings>): void {
  const { settings } = app.data.getState();
  // Choosing a default again must make no row.
  if (shallow(settings, { ...settings, ...change })) return;
  const row = app.archive.get({ kind: 'settings', id: 'settings' });
  commit(app, [changedSettings(isLive(row, 'settings') ? row : undefined, change, app.moment())]);
}
