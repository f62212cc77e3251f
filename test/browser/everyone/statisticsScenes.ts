import { SLOTS } from '@/domain/limits';
import { aCategory, aRecord, nextId } from '../../rows';
import type { AppDriver } from '../AppDriver';
import { long, record, rows, withSeries } from './awkwardRows';
import type { Scene } from './scenes';

const flip = (name: string) => (app: AppDriver) => app.control('switch', name).click();

/** Each with a record, ten to a day from Sunday to Thursday. */
const fiftyCategories = Array.from({ length: 50 }, (_, index) => {
  const category = aCategory(`Client ${index + 1}`, SLOTS[index % 5], {
    isActiveInSlot: index < 5,
  });
  const hour = `2027-01-0${3 + Math.floor(index / 10)}T0${index % 10}`;
  return [category, aRecord(category, `${hour}:00Z`, `${hour}:${10 + index}Z`)];
}).flat();

const unused = aCategory('Unused', 5);

export const STATISTICS_SCENES: Record<string, Scene> = {
  'Statistics when empty': { path: '/statistics', rows: [], shows: /^Nothing recorded/ },
  'Statistics of a day, with the list': {
    path: '/statistics?range=day',
    steps: ['List the day'],
    shows: 'Hide list',
  },
  'Statistics of a week': {
    path: '/statistics',
    rows: withSeries,
    steps: [flip('Show plan')],
    shows: 'Estimates',
  },
  'Statistics of a month, with the lists': {
    path: '/statistics?range=month',
    steps: [flip('Show plan'), 'Show as list', 'List the days'],
    shows: 'Hide list',
  },
  'Statistics of a year with 50 categories': {
    path: '/statistics?range=year',
    rows: fiftyCategories,
    steps: ['List the months'],
    shows: 'More categories',
  },
  'Statistics of two dates, with a category left out': {
    path: '/statistics?range=custom&from=2026-09-28&to=2027-01-07',
    steps: ['Leave out…', flip(long.name), 'Done'],
    shows: /is left out$/,
  },
  'sheet for leaving out': { path: '/statistics', steps: ['Leave out…'], shows: 'Done' },
  'range sheet': {
    path: '/statistics',
    steps: [/choose dates$/, 'Two dates', /^Friday 1 January/],
    shows: /Pick the last day/,
  },
  'a category’s page': {
    path: `/category/${record.categoryId}?range=month`,
    rows: withSeries,
    steps: ['List the days', 'List the weekdays'],
    shows: 'By note',
  },
  'a category’s page when empty': {
    path: `/category/${long.id}?range=year&date=2020-01-01`,
    shows: /^Nothing recorded/,
  },
  'a missing category': { path: `/category/${nextId()}`, shows: 'Go to Statistics' },
  'category sheet that can delete': {
    path: '/categories',
    rows: [...rows, unused],
    steps: ['Edit Unused'],
    shows: 'Delete',
  },
  'merge sheet': {
    path: '/categories',
    steps: [`Edit ${long.name}`, 'Merge into…'],
    shows: 'Merge',
  },
};
