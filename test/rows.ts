import { dayOf } from '@/core/calendar';
import { mondayOf } from '@/core/days';
import type {
  Category,
  FinishedSession,
  PlanItem,
  RunningSession,
  SettingsRow,
} from '@/domain/rows';
import { DEFAULT_SETTINGS } from '@/domain/settings';

let count = 0;

/** Ids that rise, so that ties break the same way in each run. */
export const nextId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;

/** An instant from `09:30` on Thursday 7 January 2027 in UTC, or from a full ISO time. */
export const at = (time: string) => Date.parse(time.includes('T') ? time : `2027-01-07T${time}Z`);

export const iso = (time: string) => new Date(at(time)).toISOString();

const envelope = (updatedAt = '2027-01-01T00:00:00.000Z') => ({
  id: nextId(),
  updatedAt,
  deleted: false as const,
  rev: 'seed',
});

export const aCategory = (
  name: string,
  slot: Category['slot'],
  overrides: Partial<Category> = {},
): Category => ({
  kind: 'category',
  ...envelope(),
  name,
  slot,
  isActiveInSlot: true,
  archived: false,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...overrides,
});

export const aRunningSession = (
  category: { id: string },
  start: string,
  plannedEnd: string,
  overrides: Partial<RunningSession> = {},
): RunningSession => ({
  kind: 'session',
  ...envelope(iso(start)),
  categoryId: category.id,
  plannedStart: iso(start),
  plannedEnd: iso(plannedEnd),
  actualStart: iso(start),
  state: 'running',
  ...overrides,
});

/** A finished session that went exactly to plan, unless overridden. */
export const aRecord = (
  category: { id: string },
  start: string,
  end: string,
  overrides: Partial<FinishedSession> = {},
): FinishedSession => ({
  ...aRunningSession(category, start, end),
  state: 'finished',
  actualEnd: iso(end),
  updatedAt: iso(end),
  ...overrides,
});

export const aPlanItem = (
  category: { id: string },
  start: string,
  durationMin: number,
  overrides: Partial<PlanItem> = {},
): PlanItem => ({
  kind: 'planItem',
  ...envelope(),
  categoryId: category.id,
  start: iso(start),
  durationMin,
  weekStart: mondayOf(dayOf(at(start), 'UTC')),
  ...overrides,
});

export const aSettingsRow = (overrides: Partial<SettingsRow> = {}): SettingsRow => ({
  kind: 'settings',
  ...envelope(),
  id: 'settings',
  ...DEFAULT_SETTINGS,
  ...overrides,
});
