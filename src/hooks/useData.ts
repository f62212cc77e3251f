import { useStore } from 'zustand';
import type { Weekday } from '@/core/days';
import type { PartialData } from '@/domain/partialData';
import type { PlanItem } from '@/domain/rows';
import { itemTitle } from '@/i18n/planWords';
import { categoryLook, type CategoryLook } from '@/theme/categoryLook';
import { useApp } from './useApp';

/** Select from the categories, the settings or the timer, and derive the rest with `useMemo`. */
export const useData = <Selection>(select: (data: PartialData) => Selection): Selection =>
  useStore(useApp().data, select);

/** Whether no timer runs. */
export const useIsIdle = (): boolean => useData(({ sessions }) => sessions.running === null);

export const useFirstWeekday = (): Weekday => useData(({ settings }) => settings.firstWeekday);

export const useCategoryLook = (id: string): CategoryLook =>
  useData(({ categories }) => categoryLook(categories, id));

export const useItemTitle = (item: PlanItem): string =>
  useData(({ categories }) => itemTitle(item, categories));
