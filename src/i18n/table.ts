import type { en } from './en';
import type { Phrase, Words } from './phrase';

type English = typeof en;
type Entry = keyof English;

/** What a blank such as `{duration, length}` takes. A bare `{name}` takes text. */
interface Formats {
  /** Written as the region writes it: "3,650". */
  number: number;
  /** Milliseconds, shown as "1 h 25 m" and spoken as "1 hour 25 minutes". */
  length: number;
  /** Other words, which keep both of their forms. */
  phrase: Words;
}

type StemOf<Key, Form extends string> = Key extends `${infer Stem}.${Form}` ? Stem : never;
/** A key whose entries are `<key>.one` and `<key>.other`, chosen by the value `count`. */
type CountedKey = Extract<StemOf<Entry, 'one'>, StemOf<Entry, 'other'>>;
type CountedEntry<Key extends string = CountedKey> = `${Key}.${'one' | 'other'}`;
type PlainKey = Exclude<Entry, CountedEntry>;
export type StringKey = PlainKey | CountedKey;

type BlanksIn<Text> = Text extends `${string}{${infer Blank}}${infer Rest}`
  ? Blank | BlanksIn<Rest>
  : never;
type Blanks<Key extends StringKey> = Key extends CountedKey
  ? BlanksIn<English[CountedEntry<Key> & Entry]> | 'count, number'
  : BlanksIn<English[Key & Entry]>;

type Values<Blank extends string> = {
  readonly [
    Each in Blank as Each extends `${infer Name}, ${string}` ? Name : Each
  ]: Each extends `${string}, ${infer Format extends keyof Formats}` ? Formats[Format] : string;
};

export type ValuesFor<Key extends StringKey> = [Blanks<Key>] extends [never]
  ? []
  : [values: Values<Blanks<Key>>];

export type WordsFor<Key extends StringKey> = Key extends unknown
  ? [Extract<Blanks<Key>, `${string}, ${'length' | 'phrase'}`>] extends [never]
    ? string
    : Phrase
  : never;

/** One language's strings: every English key, with the plural forms that the language has. */
export type Table = Readonly<
  Record<PlainKey | `${CountedKey}.other`, string> &
    Partial<Record<`${CountedKey}.${Intl.LDMLPluralRule}`, string>>
>;
