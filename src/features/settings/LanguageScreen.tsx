import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { useApp } from '@/hooks/useApp';
import { languageFor, LANGUAGES } from '@/i18n/languages';
import { t } from '@/i18n/strings';
import { chooseLanguage } from '@/state/following/followLanguage';
import { ChoicePage } from './ChoicePage';
import { useChosenLanguage } from './useChosenLanguage';

export function LanguageScreen(): ReactNode {
  const app = useApp();
  const chosen = useChosenLanguage();
  return (
    <ChoicePage title={t('settings.language')} hint={t('settings.language.hint')}>
      <ListRow
        title={t('settings.language.system')}
        detail={languageFor(undefined, app.services.locales()).name}
        isSelected={!chosen}
        onPress={() => chooseLanguage(app, undefined)}
      />
      {LANGUAGES.map((language) => (
        <ListRow
          key={language.code}
          title={language.name}
          isSelected={language === chosen}
          onPress={() => chooseLanguage(app, language.code)}
        />
      ))}
    </ChoicePage>
  );
}
