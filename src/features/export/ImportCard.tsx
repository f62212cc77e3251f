import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { LinkButton } from '@/components/controls/LinkButton';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/text/Text';
import { MAX_FILE_MEGABYTES } from '@/domain/files/fileText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { IDLE, type ImportStatus } from '@/state/importing/importStatus';
import { BackupPreview } from './BackupPreview';
import { ProgressBar } from './ProgressBar';
import { TablePreview } from './table/TablePreview';
import { useChosenText } from './useChosenText';

function outcomeText(status: ImportStatus): string | undefined {
  if (status.stage === 'undone')
    return t(status.isWhole ? 'import.undone' : 'import.undone.partly');
  if (status.stage !== 'imported') return undefined;
  const count = status.recordCount;
  return count > 0 ? t('import.done.records', { count }) : t('import.done');
}

function Outcome({ status }: { readonly status: ImportStatus }): ReactNode {
  const { tw } = useTheme();
  const { importStatus } = useApp();
  const text = outcomeText(status);
  if (!text) return null;
  if (status.stage !== 'imported')
    return <Notice tone="action" text={text} onDismiss={() => importStatus.setState(IDLE, true)} />;
  return (
    <View style={tw`flex-row gap-2 rounded-control bg-good-tint px-3 pt-3`}>
      <Icon name="checkmark-circle" color="good" />
      <View style={tw`flex-1 items-start`}>
        <Text variant="row" role="alert">
          {text}
        </Text>
        <Text variant="small">{t('import.done.hint')}</Text>
        <LinkButton icon="arrow-undo-outline" label={t('import.undo')} onPress={status.undo} />
      </View>
    </View>
  );
}

export function ImportCard(): ReactNode {
  const { tw } = useTheme();
  const status = useStore(useApp().importStatus);
  const { chosen, choose, drop } = useChosenText();
  const FilePreview = chosen.stage === 'read' && chosen.isBackup ? BackupPreview : TablePreview;
  const work = 'share' in status ? status : 'share' in chosen && { ...chosen, cancel: drop };
  const refusal =
    chosen.stage === 'refused'
      ? t(`import.problem.${chosen.problem}`, { megabytes: MAX_FILE_MEGABYTES })
      : undefined;
  useAnnouncement(work ? t(`import.${work.stage}`) : (refusal ?? outcomeText(status)));

  if (work)
    return (
      <Card style={tw`gap-3`}>
        <ProgressBar label={t(`import.${work.stage}`)} share={work.share} />
        {'cancel' in work && (
          <Button kind="tinted" isCompact label={t('common.cancel')} onPress={work.cancel} />
        )}
      </Card>
    );

  return (
    <Card style={tw`gap-3`}>
      <Text variant="row" weight="regular" color="soft">
        {t('import.about')}
      </Text>
      <Outcome status={status} />
      {refusal && <Notice tone="alarm" text={refusal} />}
      <Button
        kind="tinted"
        isCompact
        icon="folder-open-outline"
        label={t('import.choose')}
        isBusy={chosen.stage === 'choosing'}
        onPress={choose}
      />
      {chosen.stage === 'read' && <FilePreview text={chosen.text} onClose={drop} />}
    </Card>
  );
}
