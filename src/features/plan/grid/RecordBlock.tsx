import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Place } from '@/domain/plan/planLayout';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryLook } from '@/theme/categoryLook';
import { BLOCK_WIDTH, BlockLabel, LEAST_LABEL_HEIGHT } from './BlockLabel';
import { frameOf } from './geometry';

interface RecordBlockProps extends Place {
  readonly look: CategoryLook;
  readonly columnWidth: number;
}

/** What really happened, solid beside the plan. The list has the same in words. */
export const RecordBlock = memo(function RecordBlock({
  look: { name, slot },
  columnWidth,
  ...place
}: RecordBlockProps): ReactNode {
  const { tw, slotColor } = useTheme();
  const { fill, onFill } = slotColor(slot);
  const frame = frameOf(place, columnWidth);
  return (
    <View
      testID="record-bar"
      aria-hidden
      pointerEvents="none"
      style={[tw`absolute rounded-[3px]`, frame, { backgroundColor: fill }]}
    >
      {frame.width >= BLOCK_WIDTH.level && frame.height >= LEAST_LABEL_HEIGHT && (
        <BlockLabel {...frame} top={0} name={name} color={onFill} />
      )}
    </View>
  );
});
