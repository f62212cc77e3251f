import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { dayOf } from '@/core/calendar';
import { fromIso } from '@/core/time';
import { MAX_FILE_ROWS } from '@/domain/files/fileText';
import { useApp } from '@/hooks/useApp';
import { useLocalClock, useToday } from '@/hooks/useClock';
import { useTheme } from '@/hooks/useTheme';
import { dateText } from '@/i18n/dates';
import { t } from '@/i18n/strings';
import { timeText } from '@/i18n/times';
import { previewRestore, restore, type RestorePreview } from '@/state/importing/restore';
import type { LoadedApp } from '@/state/loadData';
import { PreviewSheet } from './PreviewSheet';
import { contentsText, linesText } from './previewWords';
import { useSteps } from './useSteps';

interface FindingsProps extends RestorePreview {
  readonly bringsBack: boolean;
  readonly onAnswer: (bringsBack: boolean) => void;
}

function Findings({ backup, plan, bringsBack, onAnswer }: FindingsProps): ReactNode {
  const { tw } = useTheme();
  const local = useLocalClock();
  const today = useToday();
  const madeAt = fromIso(backup.madeAt);
  const { damagedLines, missingCount, unknownRows } = backup;
  const added = contentsText(plan.added.concat(bringsBack ? plan.deletedSince : []));
  const [updated, deleted, here] = [plan.updated, plan.deletedSince, plan.alreadyHere].map(
    contentsText,
  );

  return (
    <RowGroup>
      <ListRow
        title={t('restore.made', {
          date: dateText(dayOf(madeAt, local.zone), today),
          time: timeText(madeAt, local),
        })}
        detail={contentsText(backup.rows) || t('restore.empty')}
      />
      <ListRow title={t('import.willAdd')} detail={added || t('import.nothing')} />
      {deleted ? (
        <View>
          <ListRow title={t('restore.deleted')} detail={deleted} />
          <View style={tw`px-4 pb-3`}>
            <ChipGroup label={t('restore.deleted')}>
              {[false, true].map((answer) => (
                <Chip
                  key={String(answer)}
                  label={t(answer ? 'restore.deleted.bringBack' : 'restore.deleted.leave')}
                  isSelected={answer === bringsBack}
                  onPress={() => onAnswer(answer)}
                />
              ))}
            </ChipGroup>
          </View>
        </View>
      ) : null}
      {updated ? <ListRow title={t('restore.updated')} detail={updated} /> : null}
      {missingCount > 0 && (
        <ListRow
          title={t('restore.missing')}
          detail={t('restore.missing.detail', { count: missingCount })}
          detailColor="caution"
        />
      )}
      {damagedLines.length > 0 && (
        <ListRow
          title={t('restore.damaged')}
          detail={linesText(damagedLines)}
          detailColor="caution"
        />
      )}
      {here ? <ListRow title={t('restore.alreadyHere')} detail={here} /> : null}
      {unknownRows.length > 0 && (
        <ListRow
          title={t('restore.unknown')}
          detail={t('restore.unknown.detail', { count: unknownRows.length })}
        />
      )}
    </RowGroup>
  );
}

const hasWork = ({ backup, plan }: RestorePreview, bringsBack: boolean): boolean =>
  bringsBack || [plan.added, plan.updated, backup.unknownRows].some(({ length }) => length > 0);

export interface FilePreviewProps {
  readonly text: string;
  readonly onClose: () => void;
}

export function BackupPreview({ text, onClose }: FilePreviewProps): ReactNode {
  const app = useApp();
  const [bringsBack, setBringsBack] = useState(false);
  const { share, result } = useSteps(
    useCallback((loaded: LoadedApp) => previewRestore(loaded, text), [text]),
  );
  const preview = result?.ok ? result.value : undefined;

  return (
    <PreviewSheet
      title={t('restore.title')}
      share={result ? undefined : share}
      onImport={
        preview && hasWork(preview, bringsBack)
          ? () => restore(app, preview, { bringsBack })
          : undefined
      }
      onClose={onClose}
    >
      {preview && <Findings {...preview} bringsBack={bringsBack} onAnswer={setBringsBack} />}
      {result?.ok === false && (
        <Notice
          tone="alarm"
          text={t(`restore.problem.${result.problem}`, { rows: MAX_FILE_ROWS })}
        />
      )}
    </PreviewSheet>
  );
}
