import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { bandPath } from '@/components/face/arcs';
import { FaceLayer } from '@/components/face/FaceLayer';
import { BAND_WIDTH, degreesIn, handAngle, ringRadius } from '@/domain/dial/geometry';
import { planItemSpan } from '@/domain/plan/planTimeline';
import { comingItems } from '@/domain/plan/restOfDay';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useDataNow } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';

/** Today's coming plan items on their rings, as far as one turn of the hand reaches. */
export const PlanOutlines = memo(function PlanOutlines(): ReactNode {
  const { slotColor } = useTheme();
  const byId = useData(({ categories }) => categories.byId);
  const now = useThisMinute();
  const hand = handAngle(now, useLocalClock().zone);

  return (
    <FaceLayer>
      {useDataNow(comingItems).map((item) => {
        const slot = byId.get(item.categoryId)?.slot;
        const { start, end } = planItemSpan(item);
        const ahead = degreesIn(start - now);
        const degrees = Math.min(360, degreesIn(end - now)) - ahead;
        if (!slot || degrees <= 0) return null;
        const outline = bandPath({
          radius: ringRadius(slot),
          width: BAND_WIDTH - 4,
          from: hand + ahead,
          degrees,
        });
        return (
          <Path
            key={item.id}
            testID="plan-outline"
            d={outline}
            fill="none"
            stroke={slotColor(slot).fill}
            strokeWidth={1.6}
            strokeDasharray={[4, 3]}
          />
        );
      })}
    </FaceLayer>
  );
});
