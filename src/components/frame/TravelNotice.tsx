import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { whenLoaded } from '@/state/loadData';
import { offerUndo } from '@/state/toastStore';
import { dismissTravel, keepClockTimes } from '@/state/travel';
import { Notice } from '../Notice';

/** On every screen, since until it is answered the plan's reminders ring at the old hours. */
export function TravelNotice(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();

  async function keep(): Promise<void> {
    const { count, undo } = keepClockTimes(await whenLoaded(app));
    if (count > 0) offerUndo(t('travel.kept', { count }), undo);
  }

  return (
    <View style={tw`px-4 py-1`}>
      <Notice
        tone="action"
        text={t('travel.offer')}
        action={{ label: t('travel.keep'), run: keep }}
        onDismiss={() => dismissTravel(app)}
      />
    </View>
  );
}
