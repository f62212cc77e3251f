import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import type { SyncLink, SyncProblem, SyncStatus } from '@/state/sync/syncStores';
import { useSyncLink, useSyncStatus } from '../useSync';
import { useStatusLine } from './useStatusLine';

const ADVICE: Partial<Record<SyncProblem, 'address' | 'key' | 'full'>> = {
  keyMissing: 'key',
  keyRefused: 'address',
  notAServer: 'address',
  serverFull: 'full',
  noAddress: 'address',
};

const LOOKS = {
  off: { icon: 'cloud-outline', color: 'soft', fill: 'bg-recess' },
  on: { icon: 'cloud-done-outline', color: 'good', fill: 'bg-good-tint' },
  unavailable: { icon: 'cloud-offline-outline', color: 'caution', fill: 'bg-caution-tint' },
} as const;

function explanation(link: SyncLink, { progress, problem }: SyncStatus): string {
  if (link.wasErased) return t('sync.about.erased');
  if (!link.syncEnabled) return t(link.isPaired ? 'sync.about.paused' : 'sync.about.off');
  if (progress) return t('sync.about.busy');
  if (problem) return t(`sync.advice.${ADVICE[problem] ?? 'wait'}`);
  // Only a key that no device has pushed to has no mark, as after a join at the wrong server.
  return t(link.lastSyncAt && !link.mark ? 'sync.about.empty' : 'sync.about.on');
}

interface StatusCardProps {
  readonly canRestore: boolean;
  readonly children: ReactNode;
}

/** How sync stands and what that means, above the buttons that change it. */
export function StatusCard({ canRestore, children }: StatusCardProps): ReactNode {
  const { tw, colors } = useTheme();
  const link = useSyncLink((state) => state);
  const status = useSyncStatus((state) => state);
  const { headline, detail, needsAttention } = useStatusLine();
  const look = LOOKS[needsAttention ? 'unavailable' : link.syncEnabled ? 'on' : 'off'];
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw.style('h-11 w-11 items-center justify-center rounded-full', look.fill)}>
          {status.progress ? (
            <ActivityIndicator color={colors[look.color]} aria-label={t('sync.progress')} />
          ) : (
            <Icon name={look.icon} size={22} color={look.color} />
          )}
        </View>
        <View style={tw`flex-1`}>
          <Text variant="heading" role="heading" aria-level={2}>
            {headline}
          </Text>
          {detail ? <Text variant="row">{detail}</Text> : null}
        </View>
      </View>
      <Text variant="row" weight="regular" color="soft">
        {canRestore ? t('sync.about.restore') : explanation(link, status)}
      </Text>
      {children}
    </Card>
  );
}
