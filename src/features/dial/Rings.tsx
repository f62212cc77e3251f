import { memo, type ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { FaceLayer } from '@/components/face/FaceLayer';
import { HourMarks } from '@/components/face/HourMarks';
import { BAND_WIDTH, ringRadius } from '@/domain/dial/geometry';
import { SLOTS } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';

export const Rings = memo(function Rings(): ReactNode {
  const { colors, slotColor } = useTheme();
  const active = useData(({ categories }) => categories.active);
  return (
    <FaceLayer>
      <HourMarks />
      {SLOTS.map((slot) => {
        const isEmpty = !active[slot];
        return (
          // Made anew once filled, since iOS keeps dashes that are taken away.
          <G
            key={`${slot} ${isEmpty}`}
            fill="none"
            stroke={isEmpty ? colors.edge : slotColor(slot).fill}
          >
            <Circle r={ringRadius(slot)} strokeWidth={BAND_WIDTH} strokeOpacity={0.19} />
            <Circle
              r={ringRadius(slot) + BAND_WIDTH / 2}
              strokeOpacity={isEmpty ? 0.6 : 0.9}
              strokeDasharray={isEmpty ? [3, 4] : undefined}
            />
          </G>
        );
      })}
    </FaceLayer>
  );
});
