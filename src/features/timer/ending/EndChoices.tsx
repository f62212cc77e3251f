import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/text/Text';
import { fromIso, type Instant } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { countdownOf, isLongEnough } from '@/domain/sessions/session';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';

interface EndChoicesProps {
  readonly session: RunningSession;
  readonly onEnd: (end: Instant) => void;
  readonly onPick: () => void;
}

/** The three ends that a timer hours past its plan can have: as planned, a picked time, or now. */
export function EndChoices({ session, onEnd, onPick }: EndChoicesProps): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const plannedEnd = fromIso(session.plannedEnd);
  const time = useClock((now, local) => timeAndDayText(plannedEnd, now, local));
  const duration = useClock((now) => countdownOf(session, now).elapsedMs);
  const all = t('timer.recordAll', { duration });
  return (
    <View style={tw`gap-2`}>
      <Text style={tw`pb-2`}>{t('timer.wasToEnd', { time })}</Text>
      {isLongEnough(session, plannedEnd) && (
        <Button label={t('timer.finishAtPlan')} onPress={() => onEnd(plannedEnd)} />
      )}
      <Button kind="tinted" label={t('correction.pickFinish')} onPress={onPick} />
      <Button
        kind="tinted"
        label={all.shown}
        aria-label={all.spoken}
        onPress={() => onEnd(app.now())}
      />
    </View>
  );
}
