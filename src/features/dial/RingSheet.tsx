import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RowGroup } from '@/components/RowGroup';
import { categoriesOfSlot } from '@/domain/categories/category';
import type { Slot } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { activateCategory } from '@/state/actions/categoryActions';
import { openSlot } from './emptyRing';

interface RingSheetProps {
  readonly slot: Slot;
  readonly onClose: () => void;
}

/** Puts another of a colour's categories on its ring, without leaving the dial. */
export function RingSheet({ slot, onClose }: RingSheetProps): ReactNode {
  const app = useApp();
  const catalog = useData(({ categories }) => categories);
  const members = categoriesOfSlot(catalog, slot);
  const title = t(`categories.ring.${slot}`);
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };

  return (
    <Sheet
      title={title}
      hint={t(members.length > 1 ? 'dial.ringChoice' : 'dial.ringNoChoice')}
      onClose={onClose}
      footer={
        <Button
          kind="tinted"
          label={t('dial.editCategories')}
          onPress={closeAnd(() => openSlot(slot))}
        />
      }
    >
      {members.length > 0 && (
        <RowGroup role="radiogroup" aria-label={title}>
          {members.map((category) => (
            <ListRow
              key={category.id}
              title={category.name}
              isSelected={category === catalog.active[slot]}
              onPress={closeAnd(() => activateCategory(app, category))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
