import type { ReactNode } from 'react';
import type { CategoryLook } from '@/i18n/categoryLook';
import { Chip, type ChipProps } from './Chip';
import { SlotBadge } from './SlotBadge';

interface CategoryChipProps extends Omit<ChipProps, 'label' | 'leading'> {
  readonly category: CategoryLook;
}

export function CategoryChip({ category: { name, slot }, ...chip }: CategoryChipProps): ReactNode {
  return <Chip label={name} leading={<SlotBadge slot={slot} />} {...chip} />;
}
