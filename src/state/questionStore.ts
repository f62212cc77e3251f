import { createStore } from 'zustand/vanilla';
import type { Words } from '@/i18n/phrase';
import type { IconName } from '@/theme/icons';

export interface Question {
  readonly icon: IconName;
  readonly title: string;
  readonly text: Words;
  /** Each button is named for what it does. */
  readonly yes: string;
  readonly no: string;
  /** A third button, for a question whose `no` also does something. */
  readonly neither?: string;
  readonly isDestructive?: boolean;
}

export interface OpenQuestion extends Question {
  readonly answer: (isYes: boolean | null) => void;
}

export const questionStore = createStore<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Closes any open question unanswered. */
export const dropQuestion = (): void => questionStore.getState().question?.answer(null);

/** Shows a dialog, and resolves after it has closed: with null if that was without an answer. */
export function choose(question: Question): Promise<boolean | null> {
  dropQuestion();
  return new Promise((resolve) => {
    const answer = (isYes: boolean | null): void => {
      questionStore.setState({ question: null });
      resolve(isYes);
    };
    questionStore.setState({ question: { ...question, answer } });
  });
}

/** The same, where no answer means no. */
export const ask = (question: Question): Promise<boolean> => choose(question).then(Boolean);
