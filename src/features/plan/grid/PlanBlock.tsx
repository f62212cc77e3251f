import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import type { LocalClock } from '@/core/localClock';
import { MINUTE } from '@/core/time';
import { SHORTEST_BLOCK_MIN, type Block } from '@/domain/plan/planLayout';
import { planItemSpan } from '@/domain/plan/planTimeline';
import type { PlanItem } from '@/domain/rows';
import { useLocalClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { durationText } from '@/i18n/durations';
import { spanText } from '@/i18n/times';
import type { Carrier } from '../carry/carrier';
import { itemTimeOf, type ItemTime } from '../itemTime';
import { spokenItem } from '../planWords';
import { BLOCK_WIDTH, BlockLabel, LEAST_LABEL_HEIGHT } from './BlockLabel';
import { frameOf } from './geometry';

/** The opacity of an item's colour, as the last two digits of a hex code. */
const TINT = { coming: '14', past: '38' };
const TICK_SIZE = 12;

interface PlanBlockProps extends Block {
  readonly columnWidth: number;
  readonly isPast: boolean;
  readonly isStarted: boolean;
  readonly carrier: Carrier;
  readonly onTap: (itemTime: ItemTime) => void;
}

/** A block that is drawn longer than its item says how long that really is. */
function detailOf(item: PlanItem, width: number, local: LocalClock): string | undefined {
  if (width >= BLOCK_WIDTH.wide) return spanText(planItemSpan(item), local);
  return width >= BLOCK_WIDTH.withLength || item.durationMin < SHORTEST_BLOCK_MIN
    ? durationText(item.durationMin * MINUTE)
    : undefined;
}

/** An item on one day: outlined while it is to come, pale once it is past, and ticked if started. */
export const PlanBlock = memo(function PlanBlock({
  item,
  columnWidth,
  isPast,
  isStarted,
  carrier,
  onTap,
  ...place
}: PlanBlockProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const local = useLocalClock();
  const { name, slot } = useCategoryLook(item.categoryId);
  const isLifted = useStore(carrier.held, (held) => held?.item?.id === item.id);
  const { fill } = slotColor(slot);
  const frame = frameOf(place, columnWidth);
  // The name moves down past the part of the block that has scrolled out of view.
  const hidden = useStore(carrier.scroller.rest, (offset) =>
    offset < frame.top + frame.height - LEAST_LABEL_HEIGHT ? Math.max(0, offset - frame.top) : 0,
  );
  return (
    <Touchable
      aria-label={spokenItem(item, { name, isStarted }, local)}
      onPress={() => onTap(itemTimeOf(item))}
      style={[
        tw.style('absolute overflow-hidden rounded-small', isLifted && 'opacity-40'),
        frame,
        { backgroundColor: fill + (isPast ? TINT.past : TINT.coming) },
      ]}
    >
      {!isPast && (
        <View
          style={[
            tw`absolute inset-0 rounded-small border-[1.5px] border-dashed`,
            { borderColor: fill },
          ]}
        />
      )}
      <BlockLabel
        name={name}
        label={item.label}
        detail={detailOf(item, frame.width, local)}
        color={colors.ink}
        width={frame.width}
        height={frame.height - hidden - (isStarted ? TICK_SIZE : 0)}
        top={hidden}
      />
      {isStarted && (
        <View style={tw`absolute bottom-px right-px rounded-full bg-card`}>
          <Icon name="checkmark" size={TICK_SIZE - 1} />
        </View>
      )}
    </Touchable>
  );
});
