import type { ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n/strings';
import { ProgressBar } from './ProgressBar';

interface PreviewSheetProps {
  readonly title: string;
  /** Given while the file is being read, when a bar stands in for the children. */
  readonly share?: number;
  /** Left out while there is nothing to import. */
  readonly onImport?: () => unknown;
  /** A button in Import's place, while a question comes first. */
  readonly next?: ReactNode;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** Keep one mounted from reading to Import, since iOS can freeze when modals swap. */
export function PreviewSheet({
  title,
  share,
  onImport,
  next,
  onClose,
  children,
}: PreviewSheetProps): ReactNode {
  const hint = onImport && t('import.unchanged');
  useAnnouncement(hint);

  function startImport(): void {
    onImport?.();
    onClose();
  }

  return (
    <Sheet
      title={title}
      hint={hint}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            kind={onImport || next ? 'quiet' : 'tinted'}
            label={t('common.cancel')}
            onPress={onClose}
          />
          {onImport && <Button label={t('import.action')} onPress={startImport} />}
          {next}
        </ButtonRow>
      }
    >
      {share === undefined ? children : <ProgressBar label={t('import.reading')} share={share} />}
    </Sheet>
  );
}
