import { useMemo } from 'react';
import type { CategoryTotal } from '@/domain/statistics/totals';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { categoryFills, type FillOf } from '@/theme/categoryFills';

export function useFills(shown: readonly CategoryTotal[]): FillOf {
  const { scheme } = useTheme();
  const catalog = useData(({ categories }) => categories);
  return useMemo(
    () => categoryFills(catalog, new Set(shown.map(({ categoryId }) => categoryId)), scheme),
    [catalog, shown, scheme],
  );
}
