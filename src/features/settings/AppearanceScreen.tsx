import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { APPEARANCES } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { changeSettings } from '@/state/actions/settingsActions';
import { ChoicePage } from './ChoicePage';

export function AppearanceScreen(): ReactNode {
  const app = useApp();
  const chosen = useData(({ settings }) => settings.appearance);
  return (
    <ChoicePage title={t('settings.appearance')} hint={t('appearance.hint')}>
      {APPEARANCES.map((appearance) => (
        <ListRow
          key={appearance}
          title={t(`appearance.${appearance}`)}
          isSelected={appearance === chosen}
          onPress={() => changeSettings(app, { appearance })}
        />
      ))}
    </ChoicePage>
  );
}
