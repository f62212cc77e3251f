import { useStore } from 'zustand';
import type { Records } from '@/domain/records';
import { categoryLook, type CategoryLook } from '@/i18n/categoryLook';
import { useShownStores } from './useShownStores';

/** Select something that the records hold, and derive the rest with `useMemo`. */
export const useRecords = <Selection>(select: (records: Records) => Selection): Selection =>
  useStore(useShownStores().records, select);

export const useCategoryLook = (id: string): CategoryLook =>
  useRecords(({ categories }) => categoryLook(categories, id));
