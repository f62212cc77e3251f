/** Words that are not spoken as they are shown: a screen reader takes "45 m" for metres. */
export interface Phrase {
  readonly shown: string;
  readonly spoken: string;
}

export type Words = string | Phrase;

export const isPhrase = (value: unknown): value is Phrase =>
  typeof value === 'object' && value !== null && 'spoken' in value;

export const shown = (words: Words): string => (isPhrase(words) ? words.shown : words);

export const spoken = (words: Words): string => (isPhrase(words) ? words.spoken : words);
