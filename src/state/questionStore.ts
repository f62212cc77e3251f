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
  readonly isDestructive?: boolean;
}

export interface OpenQuestion extends Question {
  readonly answer: (isYes: boolean) => void;
}

export const questionStore = createStore<{ question: OpenQuestion | null }>(() => ({
  question: null,
}));

/** Answers any open question with no. */
export const dropQuestion = (): void => questionStore.getState().question?.answer(false);

/** Shows a dialog, and resolves after it has closed. */
export function ask(question: Question): Promise<boolean> {
  dropQuestion();
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      questionStore.setState({ question: null });
      resolve(isYes);
    };
    questionStore.setState({ question: { ...question, answer } });
  });
}
