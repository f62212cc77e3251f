import { useMemo, useState, type ReactNode } from 'react';
import { categoriesByRecentUse } from '@/domain/categories/recentUse';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { t } from '@/i18n/strings';
import { Button } from '../controls/Button';
import { CategoryChip } from '../controls/CategoryChip';
import { ChipGroup } from '../controls/ChipGroup';
import { Field } from './Field';

/** Up to `most` categories all show, since "More" would save hardly a line. */
const SHOWN = { recent: 5, most: 7 };

/** The ids of the last used categories, or of those on the dial while the records are loading. */
function useRecentIds(): string[] {
  const active = useData(({ categories }) => categories.active);
  const data = useAllData((all) => all);
  return useMemo(() => {
    if (!data) return Object.values(active).map(({ id }) => id);
    const uses = categoriesByRecentUse(data.categories, data.sessions);
    return uses.slice(0, SHOWN.recent).map(({ category }) => category.id);
  }, [data, active]);
}

interface CategoryFieldProps {
  readonly categoryId: string | undefined;
  readonly onChange: (categoryId: string) => void;
  readonly error?: string;
  readonly label?: string;
}

/** Offers the categories in use, and the one that it opened with even if that is archived. */
export function CategoryField({
  categoryId,
  onChange,
  error,
  label = t('common.category'),
}: CategoryFieldProps): ReactNode {
  const { all, byId } = useData((data) => data.categories);
  const chosenId = categoryId && byId.get(categoryId)?.id;
  const [firstId] = useState(chosenId);
  const offered = all
    .filter(({ id, archived }) => !archived || id === firstId)
    .sort((a, b) => a.slot - b.slot);

  const [showsAll, setShowsAll] = useState(false);
  const hasMore = offered.length > SHOWN.most;
  const likelyIds = [...useRecentIds(), firstId, chosenId];
  const shown = hasMore && !showsAll ? offered.filter(({ id }) => likelyIds.includes(id)) : offered;

  return (
    <Field label={label} error={error}>
      <ChipGroup label={label}>
        {shown.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={category.id === chosenId}
            onPress={() => onChange(category.id)}
          />
        ))}
        {hasMore && (
          <Button
            kind="tinted"
            isCompact
            icon={showsAll ? 'chevron-up' : 'chevron-down'}
            label={t(showsAll ? 'categories.fewer' : 'categories.more')}
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
