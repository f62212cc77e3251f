import type { ReactNode } from 'react';
import { actualSpan, type EndedSession } from '@/domain/sessions/session';
import { openRecord } from '@/flows/navigation';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useThisMinute } from '@/hooks/useClock';
import { useCategoryLook } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { dismissLostTimer } from '@/state/lostTimer';
import { Notice } from '../Notice';
import { NoticeArea } from './NoticeArea';

/** Stays until it is dismissed, since a sync can come while nobody is looking. */
export function LostTimerNotice({ session }: { readonly session: EndedSession }): ReactNode {
  const app = useApp();
  const local = useLocalClock();
  const now = useThisMinute();
  const { name } = useCategoryLook(session.categoryId);
  const dismiss = (): void => dismissLostTimer(app);

  function view(): void {
    dismiss();
    openRecord(session.id);
  }

  return (
    <NoticeArea>
      {session.state === 'finished' ? (
        <Notice
          tone="action"
          text={t('sync.lostTimer', {
            name,
            time: timeAndDayText(actualSpan(session).end, now, local),
          })}
          action={{ label: t('sync.lostTimer.view'), run: view }}
          onDismiss={dismiss}
        />
      ) : (
        <Notice tone="action" text={t('sync.lostTimer.tooShort', { name })} onDismiss={dismiss} />
      )}
    </NoticeArea>
  );
}
