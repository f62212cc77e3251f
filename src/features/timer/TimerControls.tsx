import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { overrunOffers } from '@/domain/sessions/overrunOffers';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useDataNow, type Read } from '@/hooks/useDataNow';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { runningSession } from '@/state/actions/timerActions';
import { EndQuestionSheet } from './ending/EndQuestionSheet';
import { OverrunOffers } from './OverrunOffers';
import { SwitchSheet } from './SwitchSheet';
import { useSessionSheet } from './useSessionSheet';
import { WhileRunning } from './WhileRunning';

const offersNextPhase: Read<boolean> = ({ sessions: { running } }, now) =>
  running !== null && overrunOffers(running, now).nextPhase;

function SwitchButton(): ReactNode {
  const { open, sheet } = useSessionSheet((props) => <SwitchSheet {...props} />);
  return (
    <>
      <Button
        kind="link"
        isCompact
        icon="swap-horizontal"
        label={t('switch.open')}
        onPress={open}
      />
      {sheet}
    </>
  );
}

interface TimerControlsProps {
  readonly onHeight: (height: number) => void;
}

/** What an overrun adds goes on top, so that Stop stays where the thumb expects it. */
export const TimerControls = memo(function TimerControls({
  onHeight,
}: TimerControlsProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const hasNextPhase = useDataNow(offersNextPhase);

  function send(type: 'extend' | 'stop' | 'discard'): void {
    const session = runningSession(app);
    if (session) void actOnTimer(app, { type, sessionId: session.id });
  }

  return (
    <View style={tw`gap-2`} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <WhileRunning>
        {(session) => (
          <>
            <OverrunOffers session={session} />
            <EndQuestionSheet session={session} />
          </>
        )}
      </WhileRunning>
      <ButtonRow>
        <Button
          kind="tinted"
          label={t('timer.extend')}
          aria-label={t('timer.extendSpoken')}
          onPress={() => send('extend')}
        />
        <Button
          kind={hasNextPhase ? 'tinted' : 'solid'}
          icon="stop"
          label={t('timer.stop')}
          onPress={() => send('stop')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button kind="quiet" isCompact label={t('timer.discard')} onPress={() => send('discard')} />
        <SwitchButton />
      </ButtonRow>
    </View>
  );
});
