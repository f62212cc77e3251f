import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { WEEKDAYS } from '@/core/days';
import { useApp } from '@/hooks/useApp';
import { useFirstWeekday } from '@/hooks/useData';
import { weekdayTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { changeSettings } from '@/state/actions/settingsActions';
import { ChoicePage } from './ChoicePage';

export function FirstWeekdayScreen(): ReactNode {
  const app = useApp();
  const chosen = useFirstWeekday();
  return (
    <ChoicePage title={t('settings.firstWeekday')} hint={t('settings.firstWeekday.hint')}>
      {WEEKDAYS.map((firstWeekday) => (
        <ListRow
          key={firstWeekday}
          title={weekdayTitle(firstWeekday)}
          isSelected={firstWeekday === chosen}
          onPress={() => changeSettings(app, { firstWeekday })}
        />
      ))}
    </ChoicePage>
  );
}
