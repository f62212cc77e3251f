import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/frame/Screen';
import { ShiftOffer } from '@/components/offers/ShiftOffer';
import { useNoticesHeight } from '@/hooks/notices/useNoticesHeight';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { ActivityPill } from './ActivityPill';
import { EndLine } from './EndLine';
import { TimerFace } from './face/TimerFace';
import { PlanFacts } from './PlanFacts';
import { TimerBackdrop } from './TimerBackdrop';
import { TimerBody } from './TimerBody';
import { TimerControls } from './TimerControls';
import { TimerIntrusion } from './TimerIntrusion';
import { timerLayout, USUAL_CONTROLS_HEIGHT } from './timerLayout';
import { TimerNote } from './TimerNote';
import { WhileRunning } from './WhileRunning';

interface ActiveTimerProps {
  readonly actions: ReactNode;
  /** The height of what floats over the bottom edge. */
  readonly covered: number;
}

/** The running session, as both the Dial tab and the timer's own screen show it. */
export function ActiveTimer({ actions, covered }: ActiveTimerProps): ReactNode {
  const { tw } = useTheme();
  const window = useWindowDimensions();
  const [controlsHeight, setControlsHeight] = useState(USUAL_CONTROLS_HEIGHT);
  const [offerHeight, setOfferHeight] = useState(0);
  const taken = useSafeAreaInsets().top + useNoticesHeight() + offerHeight + covered;
  const layout = timerLayout({ ...window, height: window.height - taken }, controlsHeight);
  const facts = <WhileRunning>{(session) => <PlanFacts session={session} />}</WhileRunning>;

  return (
    <Screen title={t('timer.title')} actions={actions} backdrop={<TimerBackdrop />}>
      <TimerBody covered={covered}>
        <View
          style={tw.style('items-center justify-center', !layout.isNoteBelow && 'flex-row gap-3')}
        >
          <WhileRunning>{(session) => <ActivityPill session={session} />}</WhileRunning>
          <TimerNote />
        </View>
        <TimerFace size={layout.faceSize} height={layout.faceHeight} />
        <View style={tw`min-h-6`}>
          <WhileRunning>
            {(session) => (
              <TimerIntrusion session={session}>
                {layout.areFactsLast && <EndLine session={session} />}
              </TimerIntrusion>
            )}
          </WhileRunning>
        </View>
        <WhileRunning>
          {() => <ShiftOffer onHeight={setOfferHeight} style={tw`pb-2`} />}
        </WhileRunning>
        <View style={tw`gap-2`}>
          {!layout.areFactsLast && facts}
          <TimerControls onHeight={setControlsHeight} />
          {layout.areFactsLast && facts}
        </View>
      </TimerBody>
    </Screen>
  );
}
