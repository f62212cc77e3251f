import { lengthOf, type Instant } from '@/core/time';
import { actualSpan } from '@/domain/sessions/session';
import { t } from '@/i18n/strings';
import type { App } from '@/state/app';
import { stopSession } from '@/state/timerActions';
import { showToast } from '@/state/toastStore';
import { categoryLook } from '@/theme/categoryLook';
import { openRecord } from './navigation';

/** Stops the timer as the user asked, and says what became of the session. */
export function stopAndTell(app: App, end?: Instant): void {
  const session = stopSession(app, end);
  if (!session) return;
  if (session.state === 'discarded') return showToast({ text: t('timer.tooShort') });

  const { name } = categoryLook(app.data.getState().categories, session.categoryId);
  showToast({
    text: t('timer.recorded', { name, duration: lengthOf(actualSpan(session)) }),
    action: { label: t('timer.viewRecord'), run: () => openRecord(session.id) },
  });
}
