import type { ReactNode } from 'react';
import { BackButton } from '@/components/controls/BackButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { GroupLabel } from '@/components/GroupLabel';
import { t } from '@/i18n/strings';
import { BackupCard } from './BackupCard';
import { CsvCard } from './CsvCard';
import { ImportCard } from './ImportCard';

/** Import comes first, since the first launch leads here for it. */
export function ExportScreen(): ReactNode {
  return (
    <Screen title={t('files.title')} leading={<BackButton />}>
      <ScrollBody>
        <GroupLabel title={t('import.group')} />
        <ImportCard />
        <GroupLabel title={t('backup.group')} />
        <BackupCard />
        <GroupLabel title={t('export.group')} />
        <CsvCard />
      </ScrollBody>
    </Screen>
  );
}
