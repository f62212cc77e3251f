import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { CategoryChip } from '@/components/controls/CategoryChip';
import { usualCategory } from '@/domain/categories/catalog';
import { SLOTS } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { openSlot } from './startFromDial';

interface SlotChipsProps {
  readonly onChoose: (categoryId: string) => void;
}

/** The way to start without a drag: a chip for each ring. */
export function SlotChips({ onChoose }: SlotChipsProps): ReactNode {
  const { tw } = useTheme();
  const { active } = useData(({ categories }) => categories);
  const anyCategory = useData(({ categories }) => usualCategory(categories));
  const cell = tw`min-w-[30%] max-w-[49%] grow`;
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {SLOTS.map((slot) => {
        const category = active[slot];
        return category ? (
          <CategoryChip
            key={slot}
            category={category}
            aria-label={t('dial.startCategory', { name: category.name })}

            style={cell}
            onPress={() => onChoose(category.id)}
          />
        ) : (
          <CategoryChip
            key={slot}
            category={{ name: t('dial.emptySlot'), slot }}
            aria-label={t('dial.emptySlotSpoken', { slot })}

            style={[cell, tw`border-dashed border-edge bg-page`]}
            onPress={() => openSlot(slot)}
          />
        );
      })}
      {anyCategory && (
        <Button
          kind="tinted"
          isCompact
          icon="play"
          label={t('dial.startAny')}
          style={cell}
          onPress={() => onChoose(anyCategory.id)}
        />
      )}
    </View>
  );
}
