import { memo, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { GroupLabel } from '@/components/GroupLabel';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { categoriesOfSlot } from '@/domain/categories/category';
import type { Slot } from '@/domain/limits';
import type { Category } from '@/domain/rows';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { activateCategory } from '@/state/actions/categoryActions';
import type { CategoryTarget } from './CategorySheet';

interface SlotGroupProps {
  readonly slot: Slot;
  readonly onEdit: (target: CategoryTarget) => void;
}

interface CategoryRowProps extends Pick<SlotGroupProps, 'onEdit'> {
  readonly category: Category;
}

const CategoryRow = memo(function CategoryRow({ category, onEdit }: CategoryRowProps): ReactNode {
  const app = useApp();
  return (
    <ListRow
      title={category.name}
      isSelected={useData(({ categories }) => category === categories.active[category.slot])}
      onPress={() => activateCategory(app, category)}
      control={
        <IconButton
          shape="bare"
          icon="create-outline"
          label={t('categories.edit', { name: category.name })}
          onPress={() => onEdit(category)}
        />
      }
    />
  );
});

/** One colour's categories, of which the ticked one is on the dial. */
export const SlotGroup = memo(function SlotGroup({ slot, onEdit }: SlotGroupProps): ReactNode {
  const { tw } = useTheme();
  const listed = useData(useShallow(({ categories }) => categoriesOfSlot(categories, slot)));
  return (
    <>
      <GroupLabel title={t(`categories.ring.${slot}`)} leading={<SlotBadge slot={slot} />} />
      <RowGroup role="radiogroup" aria-label={t(`categories.ring.${slot}`)}>
        {listed.map((category) => (
          <CategoryRow key={category.id} category={category} onEdit={onEdit} />
        ))}
        <Touchable
          aria-label={t('categories.addTo', { slot })}
          onPress={() => onEdit({ slot })}
          style={tw`min-h-12 flex-row items-center gap-3 px-4`}
        >
          <Icon name="add" size={24} color="action" />
          <Text variant="row" color="action">
            {t('categories.add')}
          </Text>
        </Touchable>
      </RowGroup>
    </>
  );
});
