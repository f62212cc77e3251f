import { useStore } from 'zustand';
import type { Weekday } from '@/core/days';
import type { UserData } from '@/domain/userData';
import { categoryLook, type CategoryLook } from '@/theme/categoryLook';
import { useApp } from './useApp';

/** Select something that the data holds, and derive the rest with `useMemo`. */
export const useData = <Selection>(select: (data: UserData) => Selection): Selection =>
  useStore(useApp().data, select);

export const useFirstWeekday = (): Weekday => useData(({ settings }) => settings.firstWeekday);

export const useCategoryLook = (id: string): CategoryLook =>
  useData(({ categories }) => categoryLook(categories, id));
