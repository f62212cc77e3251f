import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { RunningSession } from '@/domain/rows';
import { countdownOf, isForgotten, isLengthKnown, isLongEnough } from '@/domain/sessions/session';
import { stopAndTell } from '@/flows/stopAndTell';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { ask } from '@/state/questionStore';
import { discardSession, extendSession, runningSession } from '@/state/timerActions';
import { ForgottenButtons } from './ForgottenButtons';
import { LengthSheet } from './LengthSheet';

export function TimerControls({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const { name } = useCategoryLook(session.categoryId);
  const seemsForgotten = useClock((now) => isForgotten(session, now));
  const [isAskingLength, setIsAskingLength] = useState(false);

  function stop(): void {
    if (isLengthKnown(session, app.now())) stopAndTell(app);
    else setIsAskingLength(true);
  }

  async function discard(): Promise<void> {
    const now = app.now();
    const isKnown = isLengthKnown(session, now);
    const isSure =
      (isKnown && !isLongEnough(session, now)) ||
      (await ask({
        icon: 'trash-outline',
        title: t('timer.discard.title'),
        text: isKnown
          ? t('timer.discard.text', { name, duration: countdownOf(session, now).elapsedMs })
          : t('timer.discard.textNoLength', { name }),
        yes: t('timer.discard'),
        no: t('timer.discard.keep'),
        isDestructive: true,
      }));
    // Sync can replace the running session while the question is open.
    if (isSure && runningSession(app)?.id === session.id) discardSession(app);
  }

  return (
    <>
      <ButtonRow>
        <Button
          kind="tinted"
          label={t('timer.extend')}
          aria-label={t('timer.extendSpoken')}
          onPress={() => extendSession(app)}
        />
        <Button icon="stop" label={t('timer.stop')} onPress={stop} />
      </ButtonRow>
      {seemsForgotten && <ForgottenButtons session={session} />}
      <Button
        kind="quiet"
        isCompact
        label={t('timer.discard')}
        style={tw`self-center px-8`}
        onPress={discard}
      />
      {isAskingLength && <LengthSheet session={session} onClose={() => setIsAskingLength(false)} />}
    </>
  );
}
