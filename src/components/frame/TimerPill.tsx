import type { ReactNode } from 'react';
import type { RunningSession } from '@/domain/rows';
import { countdownOf } from '@/domain/sessions/session';
import { openTimer } from '@/flows/navigation';
import { useClock } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { DOCK } from '@/hooks/useDockHeight';
import { useTheme } from '@/hooks/useTheme';
import { countdownWords } from '@/i18n/durations';
import { spoken } from '@/i18n/phrase';
import { dotted } from '@/i18n/strings';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { NameAndFacts } from '../text/NameAndFacts';

/** Leads back to the running timer from the other tabs. */
export function TimerPill({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const { name } = useCategoryLook(session.categoryId);
  const countdown = countdownWords(useClock((now) => countdownOf(session, now)));
  return (
    <Touchable
      aria-label={dotted(name, spoken(countdown))}
      haptic="press"
      onPress={openTimer}
      style={[
        tw`floating max-w-full flex-row items-center gap-2 self-center rounded-full bg-action px-4`,
        { height: DOCK.pill },
      ]}
    >
      <Icon name="timer-outline" color="on-action" />
      <NameAndFacts name={name} facts={countdown} weight="bold" color="on-action" isTight />
    </Touchable>
  );
}
