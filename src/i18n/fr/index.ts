import '@formatjs/intl-pluralrules/locale-data/fr.js';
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
 * French, with "vous". Dial: cadran. Record: entrée. Plan: planning. Plan item: créneau.
 * The space before punctuation is U+00A0, since the typeface has no narrow one.
 */
export const fr: Table = {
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
