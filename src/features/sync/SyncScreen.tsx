import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '@/components/controls/BackButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { GroupLabel } from '@/components/GroupLabel';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { EraseButton } from './EraseButton';
import { AddressSheet } from './forms/AddressSheet';
import { JoinSheet } from './forms/JoinSheet';
import { KeyGroup } from './KeyGroup';
import { RestoreChoice } from './RestoreChoice';
import { StatusCard } from './status/StatusCard';
import { SyncNotices } from './status/SyncNotices';
import { SyncControls } from './SyncControls';
import { useCanRestore, useServerAddress, useSyncLink } from './useSync';

type SheetName = 'join' | 'restore' | 'address' | 'turnOn';

export function SyncScreen(): ReactNode {
  const { tw } = useTheme();
  const params = useLocalSearchParams();
  const isPaired = useSyncLink((link) => link.isPaired);
  const canRestore = useCanRestore();
  const address = useServerAddress();

  const linkedForm = (['join', 'restore'] as const).find((form) => form === params.form);
  const [sheet, setSheet] = useState<SheetName | undefined>(isPaired ? undefined : linkedForm);
  const openJoin = (): void => setSheet('join');
  const closeSheet = useCallback(() => setSheet(undefined), []);

  return (
    <Screen title={t('sync.title')} leading={<BackButton />}>
      <ScrollBody>
        <View style={tw`gap-3 pt-3`}>
          <StatusCard canRestore={canRestore}>
            {canRestore ? (
              <RestoreChoice onRestore={() => setSheet('restore')} />
            ) : (
              <SyncControls onJoin={openJoin} onNeedAddress={() => setSheet('turnOn')} />
            )}
          </StatusCard>
          <SyncNotices />
        </View>

        <KeyGroup onJoin={openJoin} />

        <GroupLabel title={t('sync.server.title')} />
        <RowGroup>
          <ListRow
            icon="server-outline"
            title={t('sync.address.field')}
            detail={address ?? t('sync.address.none')}
            onPress={() => setSheet('address')}
          />
        </RowGroup>
        <Text variant="small" style={tw`px-1 pb-5 pt-2`}>
          {t('sync.server.about')}
        </Text>
        {isPaired && <EraseButton />}
      </ScrollBody>
      {(sheet === 'join' || sheet === 'restore') && (
        <JoinSheet purpose={sheet} onClose={closeSheet} />
      )}
      {(sheet === 'address' || sheet === 'turnOn') && (
        <AddressSheet turnsOn={sheet === 'turnOn'} onClose={closeSheet} />
      )}
    </Screen>
  );
}
