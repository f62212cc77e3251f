import '@formatjs/intl-pluralrules/locale-data/ja.js';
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
 * Japanese: です・ます in sentences, and plain labels. Dial: ダイヤル. Record: 記録.
 * Plan: プラン. Plan item and planned: 予定. Actual: 実績. Import and export: 読み込み, 書き出し.
 */
export const ja: Table = {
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
