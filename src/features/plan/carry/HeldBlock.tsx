import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { splitByDay } from '@/core/calendar';
import { stretchOf } from '@/domain/plan/planLayout';
import { useLocalClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { categoryLook } from '@/theme/categoryLook';
import { BlockLabel } from '../grid/BlockLabel';
import { frameOf, type Grid } from '../grid/geometry';
import { itemTimeSpan } from '../itemTime';
import type { Carrier } from './carrier';

interface HeldBlockProps {
  readonly grid: Grid;
  readonly carrier: Carrier;
}

/** What is being carried, drawn where it would land. */
export function HeldBlock({ grid: { days, columnWidth }, carrier }: HeldBlockProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const { zone } = useLocalClock();
  const held = useStore(carrier.held);
  const categories = useData((data) => data.categories);
  if (!held) return null;

  const look = held.item && categoryLook(categories, held.item.categoryId);
  const { fill, onFill } = look
    ? slotColor(look.slot)
    : { fill: colors['action-tint'], onFill: colors.action };
  return splitByDay(itemTimeSpan(held), zone)
    .filter(({ day }) => days.includes(day))
    .map((piece, index) => {
      const place = { ...stretchOf(piece, zone), left: days.indexOf(piece.day), width: 1 };
      const frame = frameOf(place, columnWidth);
      return (
        <View
          key={index}
          aria-hidden
          pointerEvents="none"
          style={[
            tw`absolute z-10 rounded-small`,
            frame,
            {
              backgroundColor: fill,
              boxShadow: `0 0 0 1.5px ${colors.ink}, 0 4px 10px ${colors.scrim}`,
            },
          ]}
        >
          {look && (
            <BlockLabel
              width={frame.width}
              height={frame.height}
              top={0}
              name={look.name}
              label={held.item?.label}
              color={onFill}
            />
          )}
        </View>
      );
    });
}
