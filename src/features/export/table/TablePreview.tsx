import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/Notice';
import { completedAnswer } from '@/domain/tables/answers';
import type { TableAnswers } from '@/domain/tables/tableReading';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n/strings';
import { importRecords } from '@/state/importing/importRecords';
import { previewTable } from '@/state/importing/previewTable';
import type { LoadedApp } from '@/state/loadData';
import type { FilePreviewProps } from '../BackupPreview';
import { PreviewSheet } from '../PreviewSheet';
import { useSteps } from '../useSteps';
import { Findings } from './Findings';
import { Question } from './Question';
import { questionText, refusalText } from './tableWords';

/** Asks what the table leaves open, one question at a time, and then shows what it would add. */
export function TablePreview({ text, onClose }: FilePreviewProps): ReactNode {
  const app = useApp();
  const [answers, setAnswers] = useState<TableAnswers>({});
  // What is ticked. It outlasts its question, for when the user comes back to change an answer.
  const [draft, setDraft] = useState<TableAnswers>({});
  const { share, result } = useSteps(
    useCallback((loaded: LoadedApp) => previewTable(loaded, text, answers), [text, answers]),
  );
  const findings = result?.kind === 'findings' ? result.findings : undefined;
  const question = result?.kind === 'question' ? result.question : undefined;
  const refusal = result?.kind === 'refusal' ? refusalText(result.refusal) : undefined;
  const answer = question && completedAnswer(question, draft);
  useAnnouncement(question ? questionText(question) : refusal);

  const askAgain = (topic: keyof TableAnswers): void =>
    setAnswers({ ...answers, [topic]: undefined });

  return (
    <PreviewSheet
      title={t('table.title')}
      share={result ? undefined : share}
      onImport={findings?.records.length ? () => importRecords(app, findings) : undefined}
      next={
        question && (
          <Button
            label={t('table.continue')}
            disabled={!answer}
            onPress={() => setAnswers({ ...answers, ...answer })}
          />
        )
      }
      onClose={onClose}
    >
      {question && (
        <Question
          question={question}
          draft={draft}
          onChange={(ticked) => setDraft({ ...draft, ...ticked })}
        />
      )}
      {findings && <Findings findings={findings} answers={answers} onAskAgain={askAgain} />}
      {refusal && (
        <Notice
          tone="alarm"
          text={refusal}
          action={
            answers.columns && { label: t('table.columns.again'), run: () => askAgain('columns') }
          }
        />
      )}
    </PreviewSheet>
  );
}
