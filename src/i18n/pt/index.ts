import '@formatjs/intl-pluralrules/locale-data/pt.js';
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
 * Brazilian Portuguese, with "você". Dial: mostrador. Record: registro. Plan item: atividade.
 * Planned: previsto. Device: aparelho. Only in a counted key may a word agree with a length.
 */
export const pt: Table = {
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
