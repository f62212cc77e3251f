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

export const reminderMessage = (reminder: Reminder, categories: Catalog): ReminderMessage => ({
  title: dotted(categoryName(categories, reminder.categoryId), reminder.label),
  // A notification has no text of its own for a screen reader, so its units are written out.
  body: t(`reminders.${reminder.kind}`, { duration: reminder.plannedMs }).spoken,
  buttons: reminder.actions.map((action) => ({
    action,
    label: labelOf(action, reminder, categories),
  })),
  ...reminder.subject,
});
