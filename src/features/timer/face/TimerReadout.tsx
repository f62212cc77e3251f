import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { widthInDigits } from '@/core/text';
import { fromIso } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { countdownOf, lastSecondsOf } from '@/domain/sessions/session';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { countdownWords } from '@/i18n/durations';
import { shown, type Phrase } from '@/i18n/phrase';
import { spokenList, t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';

/** As shares of the face's width: the largest type, and the size times letters that still fits. */
const TYPE = { largest: 0.135, room: 1.14 };
/** A slot's colour has the contrast for large text only. */
const SMALLEST_IN_COLOUR = 19;

const secondsWords = (count: number): Phrase => ({
  shown: t('timer.secondsLeft', { count }),
  spoken: t('timer.secondsLeftSpoken', { count }),
});

interface TimerReadoutProps {
  readonly session: RunningSession;
  readonly faceSize: number;
}

export function TimerReadout({ session, faceSize }: TimerReadoutProps): ReactNode {
  const { tw, colors, slotColor } = useTheme();
  const { slot } = useCategoryLook(session.categoryId);
  const countdown = useClock((now) => countdownOf(session, now));
  const seconds = useClock((now) => lastSecondsOf(session, now));
  const [actualStart, plannedStart] = useClock((_, local) =>
    [session.actualStart, session.plannedStart].map((time) => timeText(fromIso(time), local)),
  );
  const words = seconds ? secondsWords(seconds) : countdownWords(countdown);
  const text = shown(words);
  const fontSize = faceSize * Math.min(TYPE.largest, TYPE.room / widthInDigits(text));
  const isInColour = countdown.isOver && fontSize >= SMALLEST_IN_COLOUR;
  const soFar = t('timer.soFar', { duration: countdown.elapsedMs });
  return (
    <>
      <View accessible role="timer" aria-label={spokenList(words, soFar)} style={tw`items-center`}>
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize, color: isInColour ? slotColor(slot).fill : colors.ink }}
        >
          {text}
        </Text>
        <Text variant="small" isTight>
          {soFar.shown}
        </Text>
      </View>
      {actualStart && actualStart !== plannedStart && (
        <Text variant="small" weight="semibold" isTight>
          {t('timer.started', { time: actualStart })}
        </Text>
      )}
    </>
  );
}
