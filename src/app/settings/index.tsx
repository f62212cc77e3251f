import type { ReactNode } from 'react';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SyncRow } from '@/features/sync/SyncRow';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen syncRow={<SyncRow />} />;
}
