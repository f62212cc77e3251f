import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { RunningSession } from '@/domain/rows';
import { overrunOffers } from '@/domain/sessions/overrunOffers';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { t } from '@/i18n/strings';
import { ForgottenCard } from './ending/ForgottenCard';
import { NextPhaseButton } from './NextPhaseButton';

/** What the timer offers once it is past its planned end. */
export function OverrunOffers({ session }: { readonly session: RunningSession }): ReactNode {
  const app = useApp();
  const sessionId = session.id;
  const offers = useClock((now) => overrunOffers(session, now));
  return (
    <>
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
          {offers.nextPhase && (
            <NextPhaseButton
              session={session}
              onPress={() => void actOnTimer(app, { type: 'next', sessionId })}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
