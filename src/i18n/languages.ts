/* eslint-disable @typescript-eslint/no-require-imports -- only the table in use is loaded. */
import type { Table } from './table';

export interface Language {
  /** Such as "pt". */
  readonly code: string;
  /** For a language that has several, such as "Hans". A device set to another does not get it. */
  readonly script?: string;
  /** Whose dates and numbers it uses where the device's own region has none in this language. */
  readonly region: string;
  /** In the language itself. */
  readonly name: string;
  readonly table: () => Table;
}

export const ENGLISH: Language = {
  code: 'en',
  region: 'GB',
  name: 'English',
  table: () => require('./en').en,
};

/** In the order that Settings lists them. */
export const LANGUAGES: readonly Language[] = [
  { code: 'de', region: 'DE', name: 'Deutsch', table: () => require('./de').de },
  ENGLISH,
  { code: 'es', region: 'ES', name: 'Español', table: () => require('./es').es },
  { code: 'fr', region: 'FR', name: 'Français', table: () => require('./fr').fr },
  { code: 'pt', region: 'BR', name: 'Português (Brasil)', table: () => require('./pt').pt },
  { code: 'ja', region: 'JP', name: '日本語', table: () => require('./ja').ja },
  { code: 'zh', script: 'Hans', region: 'CN', name: '简体中文', table: () => require('./zh').zh },
];

/** One of the languages that the user has listed in the device's settings. */
export interface DeviceLocale {
  readonly code: string | null;
  readonly script?: string | null;
  readonly region?: string | null;
}

/** The chosen language, else the first of the device's that the app has, else English. */
export function languageFor(choice: string | undefined, device: readonly DeviceLocale[]): Language {
  const wanted: readonly DeviceLocale[] = [{ code: choice ?? null }, ...device];
  const [language = ENGLISH] = wanted.flatMap(({ code, script }) =>
    LANGUAGES.filter(
      (own) => own.code === code && (!script || !own.script || own.script === script),
    ),
  );
  return language;
}

/** The tag that dates and numbers are written by, such as "en-US". */
export function regionalTag(
  { code, script, region }: Language,
  device: readonly DeviceLocale[],
): string {
  const tagIn = (place: string): string => [code, script, place].filter(Boolean).join('-');
  const deviceRegion = device[0]?.region;
  if (!deviceRegion || deviceRegion === region) return tagIn(region);
  // Left to itself, Intl gives American dates wherever it knows no English, as in Brazil.
  const { locale } = new Intl.DateTimeFormat(tagIn(deviceRegion)).resolvedOptions();
  return tagIn(locale.split('-').includes(deviceRegion) ? deviceRegion : region);
}
