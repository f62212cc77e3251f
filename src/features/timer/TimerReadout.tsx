import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import type { RunningSession } from '@/domain/rows';
import { countdownOf } from '@/domain/sessions/session';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { countdownText, durationText, spokenDuration, type DurationStyle } from '@/i18n/durations';
import { t } from '@/i18n/strings';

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
  const text = countdownText(countdown);
  const fontSize = faceSize * Math.min(TYPE.largest, TYPE.room / text.length);
  const soFar = (style: DurationStyle): string =>
    t('timer.soFar', { duration: style(countdown.elapsedMs) });
  return (
    <View
      accessible
      role="timer"
      aria-label={`${countdownText(countdown, spokenDuration)}, ${soFar(spokenDuration)}`}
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
        {soFar(durationText)}
      </Text>
    </View>
  );
}
