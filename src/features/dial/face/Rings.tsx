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
  const { colors, scheme, slotColor } = useTheme();
  const active = useData(({ categories }) => categories.active);
  return (
    <FaceLayer>
      <HourMarks />
      {SLOTS.map((slot) => {
        const band = { r: ringRadius(slot), fill: 'none', strokeWidth: BAND_WIDTH };
        const rim = band.r + BAND_WIDTH / 2;
        return active[slot] ? (
          <G key={slot} fill="none">
            <Circle {...band} stroke={RING_COLORS[scheme][slot]} />
            {/* A dark band with enough colour to name is heavy, so a fine rim carries the hue. */}
            {scheme === 'dark' && (
              <Circle r={rim} stroke={slotColor(slot).fill} strokeOpacity={0.55} />
            )}
          </G>
        ) : (
          <G key={slot} fill="none" stroke={colors.edge}>
            <Circle {...band} strokeOpacity={0.19} />
            <Circle r={rim} strokeOpacity={0.6} strokeDasharray={[3, 4]} />
          </G>
        );
      })}
    </FaceLayer>
  );
});
