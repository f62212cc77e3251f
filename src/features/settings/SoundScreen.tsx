import { useEffect, type ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { bestEffort } from '@/core/bestEffort';
import { soundFor, SOUNDS, type Sound } from '@/domain/sounds';
import { useApp } from '@/hooks/useApp';
import { useData } from '@/hooks/useData';
import { t } from '@/i18n/strings';
import { changeSettings } from '@/state/actions/settingsActions';
import { playChosenSound } from '@/state/actions/soundActions';
import { ChoicePage } from './ChoicePage';

export function SoundScreen(): ReactNode {
  const app = useApp();
  const chosen = useData(({ settings }) => soundFor(settings.soundId));

  useEffect(() => () => void bestEffort(app.services.sounds.stop), [app]);

  function choose(sound: Sound): void {
    // The tick may stand in for a newer version's sound, which a preview must not replace.
    if (sound !== chosen) changeSettings(app, { soundId: sound });
    playChosenSound(app, 'preview');
  }

  return (
    <ChoicePage title={t('settings.sound')} hint={t('settings.sound.hint')}>
      {SOUNDS.map((sound) => (
        <ListRow
          key={sound}
          title={t(`sound.${sound}`)}
          detail={t(`sound.${sound}.detail`)}
          isSelected={sound === chosen}
          onPress={() => choose(sound)}
        />
      ))}
    </ChoicePage>
  );
}
