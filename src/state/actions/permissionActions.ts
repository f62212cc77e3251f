import { bestEffort } from '@/core/bestEffort';
import type { App } from '../app';
import { chosenSound } from './soundActions';

export const readReminderPermission = (app: App): Promise<void> =>
  bestEffort(async () => {
    app.reminderPermission.setState(await app.services.reminders.permission(chosenSound(app)));
  });

export const askForReminderPermission = (app: App): Promise<void> =>
  bestEffort(async () => {
    await app.services.reminders.prompt(chosenSound(app));
    await readReminderPermission(app);
    app.hints.setState({ hasAnsweredPrompt: true });
  });
