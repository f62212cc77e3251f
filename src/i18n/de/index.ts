import '@formatjs/intl-pluralrules/locale-data/de.js';
import type { Table } from '../table';
import { categories } from './categories';
import { categoryFigures } from './categoryFigures';
import { charts } from './charts';
import { common } from './common';
import { dial } from './dial';
import { files } from './files';
import { history } from './history';
import { insights } from './insights';
import { plan } from './plan';
import { reminders } from './reminders';
import { settings } from './settings';
import { statistics } from './statistics';
import { sync } from './sync';
import { tables } from './tables';
import { timer } from './timer';
import { widgets } from './widgets';

/**
 * German, with "du". Dial: Zifferblatt. Record: Eintrag, erfassen. Session: Sitzung.
 * Plan item: Termin, and its label Titel. Range: Zeitraum. Key: Schlüssel.
 */
export const de: Table = {
  ...common,
  ...dial,
  ...timer,
  ...categories,
  ...history,
  ...plan,
  ...statistics,
  ...charts,
  ...categoryFigures,
  ...insights,
  ...settings,
  ...files,
  ...tables,
  ...reminders,
  ...sync,
  ...widgets,
};
