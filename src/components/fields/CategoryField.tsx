import { useState, type ReactNode } from 'react';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { CategoryChip } from '../controls/CategoryChip';
import { ChipGroup } from '../controls/ChipGroup';
import { Field } from './Field';

interface CategoryFieldProps {
  readonly categoryId: string | undefined;
  readonly onChange: (categoryId: string) => void;
  readonly error?: string;
}

/** Offers the categories in use, and the one that it opened with even if that is archived. */
export function CategoryField({ categoryId, onChange, error }: CategoryFieldProps): ReactNode {
  const { all, byId } = useData((data) => data.categories);
  const chosenId = categoryId && byId.get(categoryId)?.id;
  const [firstId] = useState(chosenId);
  const offered = all
    .filter(({ id, archived }) => !archived || id === firstId)
    .sort((a, b) => a.slot - b.slot);
  return (
    <Field label={t('common.category')} error={error}>
      <ChipGroup label={t('common.category')}>
        {offered.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={category.id === chosenId}
            onPress={() => onChange(category.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
