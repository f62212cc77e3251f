import type { Catalog } from '@/domain/categories/catalog';
import type { Reminder } from '@/domain/reminders';
import { categoryName } from '@/i18n/categoryName';
import { t } from '@/i18n/strings';
import type { ReminderMessage } from '@/services/reminderScheduler';

export const reminderMessage = (
  { kind, categoryId, plannedMs, actions, subject }: Reminder,
  categories: Catalog,
): ReminderMessage => ({
  title: categoryName(categories, categoryId),
  // A notification has no text of its own for a screen reader, so its units are written out.
  body: t(`reminders.${kind}`, { duration: plannedMs }).spoken,
  buttons: actions.map((action) => ({ action, label: t(`timer.${action}`) })),
  ...subject,
});
