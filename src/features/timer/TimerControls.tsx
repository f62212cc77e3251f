import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { RunningSession } from '@/domain/rows';
import { overrunOffers } from '@/domain/sessions/overrunOffers';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { EndQuestionSheet } from './ending/EndQuestionSheet';
import { ForgottenCard } from './ending/ForgottenCard';
import { NextPhaseButton } from './NextPhaseButton';
import { SwitchSheet } from './SwitchSheet';

interface TimerControlsProps {
  readonly session: RunningSession;
  readonly onHeight: (height: number) => void;
}

/** What an overrun adds goes on top, so that Stop stays where the thumb expects it. */
export function TimerControls({ session, onHeight }: TimerControlsProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const sessionId = session.id;
  const offers = useClock((now) => overrunOffers(session, now));
  // An id, so that the sheet closes if sync replaces the session under it.
  const [switchingFrom, setSwitchingFrom] = useState<string>();
  const send = (type: 'next' | 'extend' | 'stop' | 'discard'): void =>
    void actOnTimer(app, { type, sessionId });

  return (
    <View style={tw`gap-2`} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {offers.earlierEnd && <ForgottenCard key={sessionId} session={session} />}
      {(offers.nextPhase || offers.fromNow) && (
        <ButtonRow>
          {offers.fromNow && (
            <Button
              kind="tinted"
              isCompact
              label={t('timer.fromNow')}
              aria-label={t('timer.fromNowSpoken')}
              onPress={() => void actOnTimer(app, { type: 'extend', sessionId, isFromNow: true })}
            />
          )}
          {offers.nextPhase && <NextPhaseButton session={session} onPress={() => send('next')} />}
        </ButtonRow>
      )}
      <ButtonRow>
        <Button
          kind="tinted"
          label={t('timer.extend')}
          aria-label={t('timer.extendSpoken')}
          onPress={() => send('extend')}
        />
        <Button
          kind={offers.nextPhase ? 'tinted' : 'solid'}
          icon="stop"
          label={t('timer.stop')}
          onPress={() => send('stop')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button kind="quiet" isCompact label={t('timer.discard')} onPress={() => send('discard')} />
        <Button
          kind="link"
          isCompact
          icon="swap-horizontal"
          label={t('switch.open')}
          onPress={() => setSwitchingFrom(sessionId)}
        />
      </ButtonRow>
      {switchingFrom === sessionId && (
        <SwitchSheet session={session} onClose={() => setSwitchingFrom(undefined)} />
      )}
      <EndQuestionSheet session={session} />
    </View>
  );
}
