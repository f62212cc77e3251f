import '@formatjs/intl-pluralrules/locale-data/zh.js';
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
 * Simplified Chinese, with 你. Dial: 表盘. Category: 分类. Record: 记录. Session: 计时.
 * Plan: 计划. Plan item: 日程. Range: 时段. Key: 密钥. Tap: 轻点.
 */
export const zh: Table = {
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
