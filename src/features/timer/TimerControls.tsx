import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { RunningSession } from '@/domain/rows';
import { isForgotten } from '@/domain/sessions/session';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { EndQuestionSheet } from './EndQuestionSheet';
import { ForgottenButtons } from './ForgottenButtons';

export function TimerControls({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const seemsForgotten = useClock((now) => isForgotten(session, now));
  const send = (type: 'extend' | 'stop' | 'discard'): void =>
    void actOnTimer(app, { type, sessionId: session.id });

  return (
    <>
      <ButtonRow>
        <Button
          kind="tinted"
          label={t('timer.extend')}
          aria-label={t('timer.extendSpoken')}
          onPress={() => send('extend')}
        />
        <Button icon="stop" label={t('timer.stop')} onPress={() => send('stop')} />
      </ButtonRow>
      {seemsForgotten && <ForgottenButtons session={session} />}
      <Button
        kind="quiet"
        isCompact
        label={t('timer.discard')}
        style={tw`self-center px-8`}
        onPress={() => send('discard')}
      />
      <EndQuestionSheet session={session} />
    </>
  );
}
