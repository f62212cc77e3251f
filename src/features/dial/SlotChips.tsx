import { memo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import { countCodePoints } from '@/core/text';
import { usualCategory } from '@/domain/categories/catalog';
import { SLOTS, type Slot } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { openSlot } from './emptyRing';

const IN_A_ROW = 3;
/** A longer name takes two lines, or "Northwind Traders" and "Northwind Cargo" would read alike. */
const LETTERS_IN_A_LINE = 10;
/** Leaves part of a third chip showing on the narrowest phone, as a sign that the row scrolls. */
const SCROLLING_WIDTH = 124;

interface SlotChipsProps {
  /** On a short screen the chips scroll sideways, to leave room for the dial and its card. */
  readonly isOneRow: boolean;
  readonly onChoose: (categoryId: string) => void;
  readonly onChangeRing: (slot: Slot) => void;
}

/** The way to start without a drag: a chip for each ring, in a place that no name can change. */
export const SlotChips = memo(function SlotChips({
  isOneRow,
  onChoose,
  onChangeRing,
}: SlotChipsProps): ReactNode {
  const { tw } = useTheme();
  const categories = useData((data) => data.categories);
  const anyCategory = usualCategory(categories);
  const { fontScale } = useWindowDimensions();
  const cell = tw.style('grow gap-1.5 pl-2 pr-2.5', isOneRow ? 'min-w-22' : 'min-w-[30%] shrink');
  const twoLineCell = [
    tw`gap-1 pr-1.5`,
    isOneRow ? { width: SCROLLING_WIDTH * fontScale } : tw`basis-0`,
  ];

  const chips = SLOTS.map((slot) => {
    const category = categories.active[slot];
    const name = category?.name ?? t('dial.emptySlot');
    const isLong = countCodePoints(name) > LETTERS_IN_A_LINE;
    const changeRing = (): void => onChangeRing(slot);
    return (
      <Touchable
        key={slot}
        haptic="tick"
        aria-label={
          category
            ? t('dial.startCategory', { name: category.name })
            : t('dial.emptySlotSpoken', { slot })
        }
        style={[
          tw`outlined min-h-11 flex-row items-center rounded-full`,
          cell,
          isLong && twoLineCell,
          !category && tw`border-dashed border-edge bg-page`,
        ]}
        onPress={() => (category ? onChoose(category.id) : openSlot(slot))}
        onLongPress={changeRing}
        accessibilityActions={[{ name: 'changeRing', label: t('dial.changeRing') }]}
        onAccessibilityAction={changeRing}
      >
        <SlotBadge slot={slot} />
        <Text
          variant={isLong ? 'small' : 'row'}
          weight="semibold"
          color="ink"
          numberOfLines={isLong && name.includes(' ') ? 2 : 1}
          style={tw`shrink`}
        >
          {name}
        </Text>
      </Touchable>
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

  return isOneRow ? (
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
  );
});
