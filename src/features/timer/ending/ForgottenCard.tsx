import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/text/Text';
import { fromIso, type Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { isLongEnough } from '@/domain/sessions/session';
import { actOnTimer } from '@/flows/timerFlow';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { FinishSheet } from './FinishSheet';

/** The ways to end a timer that was left running after the session was over. */
export function ForgottenCard({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const [isPicking, setIsPicking] = useState(false);
  const plannedEnd = fromIso(session.plannedEnd);
  const stopAt = (end: Instant): void =>
    void actOnTimer(app, { type: 'stop', sessionId: session.id, end });
  return (
    <Card style={tw`px-0 pb-0 pt-2`}>
      <Text variant="small" style={tw`-mb-1.5 text-center`}>
        {t('timer.forgotten')}
      </Text>
      <View style={tw`flex-row flex-wrap`}>
        {isLongEnough(session, plannedEnd) && (
          <Button
            kind="link"
            isCompact
            label={t('timer.finishAtPlan')}
            style={tw`grow px-2`}
            onPress={() => stopAt(plannedEnd)}
          />
        )}
        <Button
          kind="link"
          isCompact
          label={t('correction.pickFinish')}
          style={tw`grow px-2`}
          onPress={() => setIsPicking(true)}
        />
      </View>
      {isPicking && (
        <FinishSheet session={session} onEnd={stopAt} onClose={() => setIsPicking(false)} />
      )}
    </Card>
  );
}
