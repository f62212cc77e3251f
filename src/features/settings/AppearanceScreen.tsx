import type { ReactNode } from 'react';
import { BackButton } from '@/components/BackButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { APPEARANCES } from '@/domain/limits';
import { useApp } from '@/hooks/useApp';
import { useRecords } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { changeSettings } from '@/state/settingsActions';

export function AppearanceScreen(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const chosen = useRecords(({ settings }) => settings.appearance);
  return (
    <Screen title={t('settings.appearance')} leading={<BackButton />}>
      <ScrollBody contentContainerStyle={tw`pt-4`}>
        <RowGroup role="radiogroup" aria-label={t('settings.appearance')}>
          {APPEARANCES.map((appearance) => (
            <ListRow
              key={appearance}
              title={t(`appearance.${appearance}`)}
              isSelected={appearance === chosen}
              onPress={() => changeSettings(app, { appearance })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
