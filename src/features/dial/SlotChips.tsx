import { memo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { CategoryChip } from '@/components/controls/CategoryChip';
import { usualCategory } from '@/domain/categories/catalog';
import { SLOTS, type Slot } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { openSlot } from './emptyRing';
import { RingSheet } from './RingSheet';

const IN_A_ROW = 3;

interface SlotChipsProps {
  /** On a short screen the chips scroll sideways, to leave room for the dial and its card. */
  readonly isOneRow: boolean;
  readonly onChoose: (categoryId: string) => void;
}

/** The way to start without a drag: a chip for each ring, in a place that no name can change. */
export const SlotChips = memo(function SlotChips({
  isOneRow,
  onChoose,
}: SlotChipsProps): ReactNode {
  const { tw } = useTheme();
  const categories = useData((data) => data.categories);
  const anyCategory = usualCategory(categories);
  const [ringToChange, setRingToChange] = useState<Slot | null>(null);
  const cell = tw.style(
    'gap-1.5 pl-2 pr-2.5',
    isOneRow ? 'min-w-22 max-w-36 grow' : 'min-w-[30%] shrink grow',
  );

  const chips = SLOTS.map((slot) => {
    const category = categories.active[slot];
    const changeRing = (): void => setRingToChange(slot);
    return (
      <CategoryChip
        key={slot}
        category={category ?? { name: t('dial.emptySlot'), slot }}
        aria-label={
          category
            ? t('dial.startCategory', { name: category.name })
            : t('dial.emptySlotSpoken', { slot })
        }
        style={[cell, !category && tw`border-dashed border-edge bg-page`]}
        onPress={() => (category ? onChoose(category.id) : openSlot(slot))}
        onLongPress={changeRing}
        accessibilityActions={[{ name: 'changeRing', label: t('dial.changeRing') }]}
        onAccessibilityAction={changeRing}
      />
    );
  });
  if (anyCategory) {
    chips.push(
      <Button
        key="any"
        kind="tinted"
        isCompact
        icon="play"
        label={t('dial.startAny')}
        style={[cell, tw`shrink-0`]}
        onPress={() => onChoose(anyCategory.id)}
      />,
    );
  }

  return (
    <View style={tw`gap-2`}>
      {isOneRow ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={tw`-mx-4`}
          contentContainerStyle={tw`grow gap-2 px-4`}
        >
          {chips}
        </ScrollView>
      ) : (
        <>
          <View style={tw`flex-row gap-2`}>{chips.slice(0, IN_A_ROW)}</View>
          <View style={tw`flex-row gap-2`}>{chips.slice(IN_A_ROW)}</View>
        </>
      )}
      {ringToChange && <RingSheet slot={ringToChange} onClose={() => setRingToChange(null)} />}
    </View>
  );
});
