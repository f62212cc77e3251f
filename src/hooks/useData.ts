import { useStore } from 'zustand';
import type { UserData } from '@/domain/userData';
import { categoryLook, type CategoryLook } from '@/i18n/categoryLook';
import { useApp } from './useApp';

/** Select something that the data holds, and derive the rest with `useMemo`. */
export const useData = <Selection>(select: (data: UserData) => Selection): Selection =>
  useStore(useApp().data, select);

export const useCategoryLook = (id: string): CategoryLook =>
  useData(({ categories }) => categoryLook(categories, id));
