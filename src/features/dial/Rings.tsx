import { memo, type ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { FaceLayer } from '@/components/face/FaceLayer';
import { HourMarks } from '@/components/face/HourMarks';
import { BAND_WIDTH, ringRadius } from '@/domain/dial/geometry';
import { SLOTS } from '@/domain/limits';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { RING_COLORS } from '@/theme/palette';

export const Rings = memo(function Rings(): ReactNode {
  const { colors, scheme } = useTheme();
  const active = useData(({ categories }) => categories.active);
  return (
    <FaceLayer>
      <HourMarks />
      {SLOTS.map((slot) => {
        const band = { r: ringRadius(slot), fill: 'none', strokeWidth: BAND_WIDTH };
        return active[slot] ? (
          <Circle key={slot} {...band} stroke={RING_COLORS[scheme][slot]} />
        ) : (
          <G key={slot} fill="none" stroke={colors.edge}>
            <Circle {...band} strokeOpacity={0.19} />
            <Circle r={band.r + BAND_WIDTH / 2} strokeOpacity={0.6} strokeDasharray={[3, 4]} />
          </G>
        );
      })}
    </FaceLayer>
  );
});
