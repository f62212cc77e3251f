import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { clamp } from '@/core/numbers';
import type { RunningSession } from '@/domain/rows';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { ActivityPill } from './ActivityPill';
import { PlanFacts } from './PlanFacts';
import { TimerBackdrop } from './TimerBackdrop';
import { TimerControls } from './TimerControls';
import { TimerIntrusion } from './TimerIntrusion';
import { TimerReadout } from './TimerReadout';
import { TimerRing } from './TimerRing';

/** The face shrinks so that Stop shows without scrolling. `others` is the height of the rest. */
const FACE = { smallest: 200, largest: 460, others: 380 };

interface ActiveTimerProps {
  readonly session: RunningSession;
  readonly actions: ReactNode;
  /** The height of what floats over the bottom edge. */
  readonly covered: number;
}

/** The running session, as both the Dial tab and the timer's own screen show it. */
export function ActiveTimer({ session, actions, covered }: ActiveTimerProps): ReactNode {
  const { tw } = useTheme();
  const { width, height } = useWindowDimensions();
  const room = height - useSafeAreaInsets().top - covered - FACE.others;
  const faceSize = clamp(Math.min(width - 32, room), FACE.smallest, FACE.largest);

  return (
    <Screen title={t('timer.title')} actions={actions} backdrop={<TimerBackdrop />}>
      <ScrollBody key={session.id} covered={covered} contentContainerStyle={tw`grow gap-2`}>
        <View style={tw`grow items-center justify-evenly gap-2`}>
          <ActivityPill session={session} />
          <View style={{ width: faceSize, height: faceSize }}>
            <TimerRing session={session} />
            <TimerReadout session={session} faceSize={faceSize} />
          </View>
        </View>
        <TimerIntrusion session={session} />
        <PlanFacts session={session} />
        <TimerControls session={session} />
      </ScrollBody>
    </Screen>
  );
}
