import type { Catalog } from '@/domain/categories/catalog';
import type { Reminder, ReminderAction } from '@/domain/reminders';
import { categoryName } from '@/i18n/categoryName';
import { planWords } from '@/i18n/planWords';
import { dotted, t } from '@/i18n/strings';
import type { ReminderMessage } from '@/services/reminderScheduler';

function labelOf(action: ReminderAction, { followedBy }: Reminder, categories: Catalog): string {
  if (action === 'startItem') return t('plan.startNow');
  if (action !== 'next') return t(`timer.${action}`);
  return followedBy ? planWords('then.start', followedBy, categories).shown : '';
}

type Wording = Pick<ReminderMessage, 'body' | 'buttons'>;

const wordingOf = (reminder: Reminder, categories: Catalog): Wording => ({
  // A notification has no text of its own for a screen reader, so its units are written out.
  body: t(`reminders.${reminder.kind}`, { duration: reminder.plannedMs }).spoken,
  buttons: reminder.actions.map((action) => ({
    action,
    label: labelOf(action, reminder, categories),
  })),
});

/** Words one list of reminders. A plan has hundreds, which share a few sentences. */
export function messageWriter(categories: Catalog): (reminder: Reminder) => ReminderMessage {
  const wordings: Record<string, Wording> = {};
  return (reminder) => {
    const { kind, plannedMs, categoryId, label, subject } = reminder;
    const { body, buttons } = (wordings[`${kind} ${plannedMs}`] ??= wordingOf(
      reminder,
      categories,
    ));
    return {
      title: dotted(categoryName(categories, categoryId), label),
      body,
      buttons,
      ...subject,
    };
  };
}
