import { isRequired, rolesToPick } from './pickedColumns';
import type { TableAnswers, TableQuestion } from './tableReading';

/** The answer to this question among what is ticked, or null while some of it is missing. */
export function completedAnswer(question: TableQuestion, draft: TableAnswers): TableAnswers | null {
  const { topic } = question;
  if (topic !== 'columns') return draft[topic] === undefined ? null : { [topic]: draft[topic] };

  const picked = draft.columns ?? question.guess;
  // A guess for a field that is not shown must not count.
  const roles = rolesToPick(question.columns, picked);
  if (roles.some((role) => isRequired(role) && picked[role] === undefined)) return null;
  return { columns: Object.fromEntries(roles.map((role) => [role, picked[role]])) };
}
