import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/text/Text';
import { ceilToMinute, lengthOf } from '@/core/time';
import type { RunningSession } from '@/domain/rows';
import { plannedSpan } from '@/domain/sessions/session';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { usePlanWords } from '@/hooks/usePlanWords';
import { useTheme } from '@/hooks/useTheme';
import { lengthPhrase, plannedCaption } from '@/i18n/durations';
import { shown, type Words } from '@/i18n/phrase';
import { spokenList, t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';

/** Beyond this the type is smaller, so that "tomorrow" beside a long name is not broken. */
const ROOM_FOR_LETTERS = 28;
/** A longer fact, such as "19:28 yesterday", takes room from the others to stay on one line. */
const LETTERS_IN_A_FACT = 12;
const NARROWEST_FACT = 72;

const isLong = (value: Words): boolean => shown(value).length > LETTERS_IN_A_FACT;

export function PlanFacts({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const flexBasis = NARROWEST_FACT * useWindowDimensions().fontScale;
  const now = useThisMinute();
  const planned = plannedSpan(session);
  // Rounded as the time left is, since a resumed plan has seconds.
  const plannedMs = ceilToMinute(lengthOf(planned));
  const next = usePlanWords('then.plan', session.followedBy);

  const facts: [label: Words, value: Words][] = [
    [t('timer.plannedStart'), timeAndDayText(planned.start, now, local)],
    [t('timer.plannedEnd'), timeAndDayText(planned.end, now, local)],
    next ? [t('then.label'), next] : [plannedCaption(session), lengthPhrase(plannedMs)],
  ];
  const values = facts.map(([, value]) => value);
  const isCrowded = values.some(isLong) || values.map(shown).join('').length > ROOM_FOR_LETTERS;
  const shareOf = (value: Words): number => (isLong(value) ? 3 : value === next ? 2 : 1);

  return (
    <Card
      accessible
      role="group"
      aria-label={spokenList(
        ...facts.map(([label, value]) => t('common.labelled', { label, value })),
      )}
      style={tw`flex-row flex-wrap gap-2 px-2 py-2.5`}
    >
      {facts.map(([label, value]) => (
        <View
          key={shown(label)}
          style={[tw`justify-between`, { flexBasis, flexGrow: shareOf(value) }]}
        >
          <Text variant={isCrowded ? 'row' : 'heading'} weight="bold" style={tw`text-center`}>
            {shown(value)}
          </Text>
          <Text variant="small" style={tw`text-center`}>
            {shown(label)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
