import type { ReactNode } from 'react';
import type { CategoryLook } from '@/theme/categoryLook';
import { SlotBadge } from '../SlotBadge';
import { Chip, type ChipProps } from './Chip';

interface CategoryChipProps extends Omit<ChipProps, 'label' | 'leading'> {
  readonly category: CategoryLook;
}

export function CategoryChip({ category: { name, slot }, ...chip }: CategoryChipProps): ReactNode {
  return <Chip label={name} leading={<SlotBadge slot={slot} />} {...chip} />;
}
