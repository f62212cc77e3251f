import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/controls/Touchable';
import type { LocalClock } from '@/core/localClock';
import { MINUTE } from '@/core/time';
import { SHORTEST_BLOCK_MIN, type Block } from '@/domain/plan/planLayout';
import { planItemSpan } from '@/domain/plan/planTimeline';
import type { PlanItem } from '@/domain/rows';
import { useTheme } from '@/hooks/useTheme';
import { durationText } from '@/i18n/durations';
import { spanText } from '@/i18n/times';
import type { CategoryLook } from '@/theme/categoryLook';
import { solidOn } from '@/theme/palette';
import { itemTimeOf, type ItemTime } from '../itemTime';
import { spokenItem } from '../planWords';
import { BLOCK_WIDTH, BlockLabel } from './BlockLabel';
import { frameOf } from './geometry';

/** The opacity of an item's colour, as the last two digits of a hex code. */
const TINT = { coming: '14', past: '38' };
const TICK_SIZE = 12;
const OUTLINE = 1.5;

/** Two sides of a tilted box. */
const TICK: ViewStyle = {
  position: 'absolute',
  right: 4,
  bottom: 3,
  width: 4,
  height: 8,
  borderRightWidth: 1.25,
  borderBottomWidth: 1.25,
  transform: [{ rotate: '45deg' }],
};

interface PlanBlockProps extends Block {
  readonly look: CategoryLook;
  readonly columnWidth: number;
  readonly local: LocalClock;
  readonly isPast: boolean;
  readonly isStarted: boolean;
  readonly isLifted: boolean;
  /** The now line runs under it, and breaks off for its words. */
  readonly isCrossed: boolean;
  /** How much of its top has scrolled out of view. The name moves down past that. */
  readonly hidden: number;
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
  look: { name, slot },
  columnWidth,
  local,
  isPast,
  isStarted,
  isLifted,
  isCrossed,
  hidden,
  onTap,
  ...place
}: PlanBlockProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const { fill } = slotColor(slot);
  const tint = fill + (isPast ? TINT.past : TINT.coming);
  const frame = frameOf(place, columnWidth);
  return (
    <Touchable
      aria-label={spokenItem(item, { name, isStarted }, local)}
      onPress={() => onTap(itemTimeOf(item))}
      style={[
        tw.style(
          'absolute rounded-small',
          isLifted && 'opacity-40',
          isCrossed && 'overflow-hidden',
        ),
        frame,
        { backgroundColor: tint },
        !isPast && { borderWidth: OUTLINE, borderStyle: 'dashed', borderColor: fill },
      ]}
    >
      <BlockLabel
        name={name}
        label={item.label}
        detail={detailOf(item, frame.width, local)}
        color={colors.ink}
        ground={isCrossed ? solidOn(colors.card, tint) : undefined}
        width={frame.width}
        height={frame.height - hidden - (isStarted ? TICK_SIZE : 0)}
        top={hidden}
        outline={isPast ? 0 : OUTLINE}
      />
      {isStarted && <View style={[TICK, { borderColor: colors.ink }]} />}
    </Touchable>
  );
});
