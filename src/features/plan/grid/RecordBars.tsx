import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Catalog } from '@/domain/categories/catalog';
import type { RecordBar } from '@/domain/plan/planLayout';
import { useTheme } from '@/hooks/useTheme';
import { categoryLook } from '@/theme/categoryLook';
import { BLOCK_WIDTH, BlockLabel, LEAST_LABEL_HEIGHT } from './BlockLabel';
import { frameOf } from './geometry';

interface RecordBarsProps {
  readonly bars: readonly RecordBar[];
  readonly categories: Catalog;
  readonly columnWidth: number;
}

/** What really happened, solid beside the plan. The list has the same in words. */
export function RecordBars({ bars, categories, columnWidth }: RecordBarsProps): ReactNode {
  const { tw, slotColor } = useTheme();
  return bars.map((bar, index) => {
    const { name, slot } = categoryLook(categories, bar.categoryId);
    const { fill, onFill } = slotColor(slot);
    const frame = frameOf(bar, columnWidth);
    return (
      <View
        key={index}
        testID="record-bar"
        aria-hidden
        pointerEvents="none"
        style={[tw`absolute overflow-hidden rounded-[3px]`, frame, { backgroundColor: fill }]}
      >
        {frame.width >= BLOCK_WIDTH.level && frame.height >= LEAST_LABEL_HEIGHT && (
          <BlockLabel {...frame} top={0} name={name} color={onFill} />
        )}
      </View>
    );
  });
}
