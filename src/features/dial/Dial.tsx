import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FaceLayer } from '@/components/face/FaceLayer';
import type { Slot } from '@/domain/limits';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useIsIdle } from '@/hooks/useData';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { onLeaveForeground } from '@/state/clockStore';
import { hideToast } from '@/state/toastStore';
import { Hand } from './face/Hand';
import { Rings } from './face/Rings';
import { Today } from './face/Today';
import { sweepGesture, type SweepStore } from './sweepGesture';

interface DialProps {
  readonly size: number;
  readonly sweeps: SweepStore;
  readonly onTapCategory: (categoryId: string) => void;
  readonly onEmptyRing: (slot: Slot) => void;
}

/** Under the timer it is not the dial that shows. A start or a stop renders only this. */
function Square({ size, children }: { size: number; children: ReactNode }): ReactNode {
  return (
    <View
      testID={useIsIdle() ? 'dial' : undefined}
      collapsable={false}
      style={{ width: size, height: size, alignSelf: 'center' }}
    >
      {children}
    </View>
  );
}

export const Dial = memo(function Dial({
  size,
  sweeps,
  onTapCategory,
  onEmptyRing,
}: DialProps): ReactNode {
  const app = useApp();
  const isAccidentalTap = useDoubleTapGuard();

  const gesture = useMemo(() => {
    function withCategoryOn(slot: Slot, act: (categoryId: string) => void): void {
      const category = app.data.getState().categories.active[slot];
      if (category) act(category.id);
      else onEmptyRing(slot);
    }
    return sweepGesture(sweeps, size, {
      onRingChange: () => app.services.playHaptic('tick'),
      onTap: (slot, place) => {
        if (!isAccidentalTap(place)) withCategoryOn(slot, onTapCategory);
      },
      onRelease: (slot, durationMin) =>
        withCategoryOn(
          slot,
          (categoryId) =>
            void actOnTimer(app, { type: 'start', plan: { categoryId, durationMin } }),
        ),
    });
  }, [app, sweeps, size, onTapCategory, onEmptyRing, isAccidentalTap]);

  useEffect(() => onLeaveForeground(app.clock, () => sweeps.setState(null)), [app, sweeps]);
  // A toast lies where the live label goes.
  useEffect(() => sweeps.subscribe((sweep, before) => sweep && !before && hideToast()), [sweeps]);

  return (
    <GestureDetector gesture={gesture}>
      <Square size={size}>
        <Rings />
        <Today size={size} sweeps={sweeps} />
        <FaceLayer>
          <Hand sweeps={sweeps} />
        </FaceLayer>
      </Square>
    </GestureDetector>
  );
});
