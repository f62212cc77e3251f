import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import type { RunningSession } from '@/domain/rows';
import { countdownOf } from '@/domain/sessions/session';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { countdownWords } from '@/i18n/durations';
import { shown } from '@/i18n/phrase';
import { spokenList, t } from '@/i18n/strings';

/** As shares of the face's width: the largest type, and the size times letters that still fits. */
const TYPE = { largest: 0.15, room: 1.36 };
const SMALLEST_THIN = 40;

interface TimerReadoutProps {
  readonly session: RunningSession;
  readonly faceSize: number;
}

export function TimerReadout({ session, faceSize }: TimerReadoutProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const { slot } = useCategoryLook(session.categoryId);
  const countdown = useClock((now) => countdownOf(session, now));
  const words = countdownWords(countdown);
  const text = shown(words);
  const fontSize = faceSize * Math.min(TYPE.largest, TYPE.room / text.length);
  const soFar = t('timer.soFar', { duration: countdown.elapsedMs });
  return (
    <View
      accessible
      role="timer"
      aria-label={spokenList(words, soFar)}
      style={tw`m-auto items-center`}
    >
      <Text
        weight={countdown.isOver || fontSize < SMALLEST_THIN ? 'regular' : 'thin'}
        allowFontScaling={false}
        style={{
          fontSize,
          color: countdown.isOver ? slotColor(slot).fill : colors.ink,
        }}
      >
        {text}
      </Text>
      <Text variant="label" isTight>
        {soFar.shown}
      </Text>
    </View>
  );
}
