import { MAX_FILE_ROWS } from '@/domain/files/fileText';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import {
  MAX_NEW_CATEGORIES,
  type KeptReason,
  type TableQuestion,
  type TableRefusal,
} from '@/domain/tables/tableReading';
import { t } from '@/i18n/strings';

export const questionText = (question: TableQuestion): string =>
  question.topic === 'dateOrder'
    ? t('table.dateOrder.question', { text: question.text })
    : t(`table.${question.topic}.question`);

export const personText = (name: string): string => name || t('table.person.unnamed');

export const remarkText = (reason: KeptReason): string =>
  t(`table.kept.${reason}`, {
    name: t('table.fallbackCategory'),
    nameLength: MAX_NAME_LENGTH,
    noteLength: MAX_NOTE_LENGTH,
  });

export function refusalText(refusal: TableRefusal): string {
  switch (refusal.cause) {
    case 'badStarts':
      return t('table.problem.badStarts', { line: String(refusal.line), text: refusal.text });
    case 'openQuote':
      return t('table.problem.openQuote', { line: String(refusal.line) });
    default:
      return t(`table.problem.${refusal.cause}`, {
        rows: MAX_FILE_ROWS,
        categories: MAX_NEW_CATEGORIES,
      });
  }
}
