import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { fromIso } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { countdownOf, isForgotten, isLongEnough } from '@/domain/session';
import { stopAndTell } from '@/hooks/stopAndTell';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { durationText } from '@/i18n/durations';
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
    // A clock that was set back says nothing about how long the session lasted.
    if (app.moment().now < fromIso(session.actualStart)) setIsAskingLength(true);
    else stopAndTell(app);
  }

  async function discard(): Promise<void> {
    const { now } = app.moment();
    const isSure =
      !isLongEnough(session, now) ||
      (await ask({
        icon: 'trash-outline',
        title: t('timer.discard.title'),
        text: t('timer.discard.text', {
          name,
          duration: durationText(countdownOf(session, now).elapsedMs),
        }),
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
        <Button icon="stop" label={t('timer.stop')} absorbsDoubleTap onPress={stop} />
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
