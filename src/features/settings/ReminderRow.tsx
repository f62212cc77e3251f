import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { Toggle } from '@/components/Toggle';
import { useApp } from '@/hooks/useApp';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n/strings';
import { changeSettings } from '@/state/settingsActions';
import type { IconName } from '@/theme/icons';

interface ReminderRowProps {
  readonly id: 'remindAtEnd' | 'remindBefore5';
  readonly icon: IconName;
}

export function ReminderRow({ id, icon }: ReminderRowProps): ReactNode {
  const app = useApp();
  const isOn = useRecords(({ settings }) => settings[id]);
  const title = t(`settings.${id}`);
  return (
    <ListRow
      icon={icon}
      title={title}
      control={
        <Toggle
          label={title}
          isOn={isOn}
          onChange={(next) => changeSettings(app, { [id]: next })}
        />
      }
    />
  );
}
