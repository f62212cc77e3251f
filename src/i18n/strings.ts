import { categories } from './en/categories';
import { common } from './en/common';
import { dial } from './en/dial';
import { history } from './en/history';
import { insights } from './en/insights';
import { plan } from './en/plan';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { statistics } from './en/statistics';
import { sync } from './en/sync';
import { timer } from './en/timer';
import { widgets } from './en/widgets';

const STRINGS = {
  ...common,
  ...dial,
  ...timer,
  ...categories,
  ...history,
  ...plan,
  ...statistics,
  ...insights,
  ...settings,
  ...reminders,
  ...sync,
  ...widgets,
};

/** Dates are written in the table's language. */
export const LOCALE = 'en-GB';

type Strings = typeof STRINGS;
export type StringKey = keyof Strings;
type CountedKey<Key = StringKey> = Key extends `${infer Stem}.other` ? Stem : never;

type Blanks<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;
type Values = Readonly<Record<string, string | number>>;
type ValuesFor<Name extends string> = [Name] extends [never]
  ? []
  : [values: Record<Name, string | number>];

const fill = (text: string, values: Values = {}): string =>
  text.replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));

/** The compiler checks the key, and that each of its blanks gets a value. */
export const t = <Key extends StringKey>(
  key: Key,
  ...[values]: ValuesFor<Blanks<Strings[Key]>>
): string => fill(STRINGS[key], values);

/** Picks `<key>.one` or `<key>.other`, and fills in `{count}`. */
export const tCount = <Key extends CountedKey>(
  key: Key,
  count: number,
  ...[values]: ValuesFor<Exclude<Blanks<Strings[`${Key}.${'one' | 'other'}`]>, 'count'>>
): string => fill(STRINGS[`${key}.${count === 1 ? 'one' : 'other'}`], { ...values, count });

/** Joins facts as in "Study · 45 m", leaving out those that are absent. */
export const dotted = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
