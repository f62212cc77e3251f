import type { ReactNode } from 'react';
import { Toggle } from '@/components/controls/Toggle';
import { ListRow } from '@/components/ListRow';
import { timerReminders, type TimerReminderKind } from '@/domain/reminders';
import { useApp } from '@/hooks/useApp';
import { useClock } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { timeAndDayText } from '@/i18n/times';
import { askForReminderPermission } from '@/state/actions/permissionActions';
import { changeSettings } from '@/state/actions/settingsActions';
import type { IconName } from '@/theme/icons';

interface ReminderRowProps {
  readonly id: TimerReminderKind | 'remindOfPlan';
  readonly icon: IconName;
}

export function ReminderRow({ id, icon }: ReminderRowProps): ReactNode {
  const app = useApp();
  const settings = useData((data) => data.settings);
  const running = useData(({ sessions }) => sessions.running);
  const detail = useClock((now, local) => {
    const at = timerReminders({ running, settings }).find(({ kind }) => kind === id)?.at;
    return at === undefined || at <= now
      ? t(`settings.${id}.detail`)
      : t('settings.nextAt', { time: timeAndDayText(at, now, local) });
  });
  const title = t(`settings.${id}`);

  function turn(isOn: boolean): void {
    changeSettings(app, { [id]: isOn });
    // The timer's can wait for the prompt at the first start. The plan's come before any.
    if (isOn && id === 'remindOfPlan' && app.reminderPermission.getState() === 'askable')
      void askForReminderPermission(app);
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      detail={detail}
      control={<Toggle label={title} isOn={settings[id]} onChange={turn} />}
    />
  );
}
