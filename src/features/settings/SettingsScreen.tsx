import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CloseButton } from '@/components/controls/CloseButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { soundFor } from '@/domain/sounds';
import { useData } from '@/hooks/useData';
import { weekdayTitle } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { CategoriesRow } from './CategoriesRow';
import { PermissionNotice } from './PermissionNotice';
import { ReminderRow } from './ReminderRow';
import { useChosenLanguage } from './useChosenLanguage';

export function SettingsScreen({ syncRow }: { readonly syncRow: ReactNode }): ReactNode {
  const { appearance, firstWeekday, soundId } = useData(({ settings }) => settings);
  const language = useChosenLanguage();
  return (
    <Screen title={t('common.settings')} actions={<CloseButton />}>
      <ScrollBody>
        <GroupLabel title={t('settings.general')} />
        <RowGroup>
          <ListRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            detail={t(`appearance.${appearance}`)}
            onPress={() => router.navigate('/settings/appearance')}
          />
          <ListRow
            icon="language-outline"
            title={t('settings.language')}
            detail={language?.name ?? t('settings.language.system')}
            onPress={() => router.navigate('/settings/language')}
          />
          <ListRow
            icon="calendar-outline"
            title={t('settings.firstWeekday')}
            detail={weekdayTitle(firstWeekday)}
            onPress={() => router.navigate('/settings/week')}
          />
          <CategoriesRow />
        </RowGroup>

        <GroupLabel title={t('settings.reminders')} />
        <PermissionNotice />
        <RowGroup>
          <ListRow
            icon="musical-notes-outline"
            title={t('settings.sound')}
            detail={t(`sound.${soundFor(soundId)}`)}
            onPress={() => router.navigate('/settings/sound')}
          />
          <ReminderRow id="remindAtEnd" icon="notifications-outline" />
          <ReminderRow id="remindBefore5" icon="hourglass-outline" />
          <ReminderRow id="remindOver30" icon="alarm-outline" />
          <ReminderRow id="remindOfPlan" icon="calendar-outline" />
        </RowGroup>

        <GroupLabel title={t('settings.data')} />
        <RowGroup>
          {syncRow}
          <ListRow
            icon="share-outline"
            title={t('settings.export')}
            detail={t('settings.export.detail')}
            onPress={() => router.navigate('/settings/export')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('settings.privacy')}
            detail={t('settings.privacy.detail')}
            onPress={() => router.navigate('/settings/privacy')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
