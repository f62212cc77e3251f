import { UNKNOWN_TABLE } from '../../sampleTables';
import type { AppDriver } from '../AppDriver';
import { chooseFile } from '../files';
import type { Scene } from './scenes';

const path = '/settings/export';
const choose = (text: string) => (app: AppDriver) => chooseFile(app, text);
const tick = (name: RegExp) => (app: AppDriver) => app.choice(name).click();

const toColumns = [choose(UNKNOWN_TABLE)];
const toPerson = [...toColumns, 'Continue'];
const toDates = [...toPerson, tick(/^Owner/), 'Continue'];
const toPreview = [...toDates, tick(/day comes first/), 'Continue'];

export const TABLE_SCENES: Record<string, Scene> = {
  'a table asking for its columns': { path, steps: toColumns, shows: 'Which column holds what?' },
  'a table asking whose rows': { path, steps: toPerson, shows: 'Whose rows are yours?' },
  'a table asking about its dates': { path, steps: toDates, shows: 'Which date is 03/04/2026?' },
  'a table’s preview': { path, steps: toPreview, shows: 'Will add' },
  'a table that is refused': { path, steps: [choose('Dear diary')], shows: /isn’t a table/ },
};
