import assert from 'node:assert/strict';
import { LANGUAGES } from '@/i18n/languages';

/** Each claim with the function that throws unless it is true. */
export type Checks = Readonly<Record<string, () => void>>;

/** Runs every check, so that one failure hides no other, and fails the process if any does. */
export function report(subject: string, checks: Checks): void {
  console.log(subject);
  for (const [claim, check] of Object.entries(checks)) {
    try {
      check();
      console.log(`  ✓ ${claim}`);
    } catch (error) {
      console.error(`  ✗ ${claim}\n\n${String(error)}\n`);
      process.exitCode = 1;
    }
  }
}

export function assertHolds(whole: string | readonly string[], parts: readonly string[]): void {
  const missing = parts.filter((part) => !whole.includes(part));
  assert.ok(missing.length === 0, `Missing: ${missing.join(', ')}`);
}

/** Takes tags such as "de" and "pt-BR". */
export const assertEveryLanguage = (tags: readonly string[]): void =>
  assertHolds(
    tags.map((tag) => new Intl.Locale(tag).language),
    LANGUAGES.map(({ code }) => code),
  );
