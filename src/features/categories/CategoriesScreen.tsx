import { useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { CloseButton } from '@/components/controls/CloseButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { Text } from '@/components/text/Text';
import { categoriesOfSlot } from '@/domain/categories/category';
import { SLOTS, type Slot } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useDockHeight } from '@/hooks/useDockHeight';
import { t } from '@/i18n/strings';
import { ArchivedGroup } from './ArchivedGroup';
import { CategorySheet, type CategoryTarget } from './CategorySheet';
import { SlotGroup } from './SlotGroup';

interface CategoryListProps {
  readonly firstSlot?: Slot;
  readonly onEdit: (target: CategoryTarget) => void;
}

const CategoryList = memo(function CategoryList({
  firstSlot,
  onEdit,
}: CategoryListProps): ReactNode {
  const slots = new Set(firstSlot ? [firstSlot, ...SLOTS] : SLOTS);
  // So that the last row can be scrolled clear of the toast that archiving brings.
  const underToast = useDockHeight({ hasPill: false });

  return (
    <Screen title={t('common.categories')} actions={<CloseButton />}>
      <ScrollBody covered={underToast}>
        <Text variant="small">{t('categories.intro')}</Text>
        {[...slots].map((slot) => (
          <SlotGroup key={slot} slot={slot} onEdit={onEdit} />
        ))}
        <ArchivedGroup onEdit={onEdit} />
      </ScrollBody>
    </Screen>
  );
});

export function CategoriesScreen(): ReactNode {
  const params = useLocalSearchParams();
  const linkedSlot = SLOTS.find((slot) => String(slot) === params.slot);
  const hasCandidates = useData(
    ({ categories }) => linkedSlot && categoriesOfSlot(categories, linkedSlot).length > 0,
  );

  // A link from a grey ring leads to what fills it: its categories to tick, or else a new one.
  const [firstSlot] = useState(hasCandidates ? linkedSlot : undefined);
  const [target, setTarget] = useState<CategoryTarget | null>(
    linkedSlot && !hasCandidates ? { slot: linkedSlot } : null,
  );

  return (
    <>
      <CategoryList firstSlot={firstSlot} onEdit={setTarget} />
      {target && <CategorySheet target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
