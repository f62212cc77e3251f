import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

/** By the names that they have under `locales` in app.json. */
type Words = Readonly<Record<string, string>>;

const EXTENSION = 'ExpoWidgetsTarget';
const CATALOG = 'Localizable.xcstrings';

/** react-native-android-widget marks a description as untranslatable, and makes no string of a label. */
const withAndroidWords: ConfigPlugin<Words> = (config, english) =>
  withStringsXml(config, (mod) => {
    const { resources } = mod.modResults;
    resources.string = [
      ...(resources.string ?? []).filter(({ $ }) => !($.name in english)),
      ...Object.entries(english).map(([name, value]) =>
        AndroidConfig.Resources.buildResourceItem({ name, value }),
      ),
    ];
    return mod;
  });

/** SwiftUI looks a text up by its English. */
function stringCatalog(english: Words, languages: Readonly<Record<string, Words>>): object {
  const translationsOf = (name: string): object =>
    Object.fromEntries(
      Object.entries(languages).map(([tag, words]) => [
        tag,
        { stringUnit: { state: 'translated', value: words[name] } },
      ]),
    );
  const strings = Object.entries(english).map(([name, text]) => [
    text,
    { extractionState: 'manual', localizations: translationsOf(name) },
  ]);
  return { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
}

function addCatalogToExtension(project: XcodeProject): void {
  const group = project.findPBXGroupKey({ name: EXTENSION });
  const file = project.addFile(CATALOG, group, { lastKnownFileType: 'text.json.xcstrings' });
  // An earlier prebuild has added it.
  if (!file) return;
  project.addToPbxBuildFileSection({ ...file, uuid: project.generateUuid() });
  const target = project.findTargetKey(EXTENSION);
  project.addBuildPhase([CATALOG], 'PBXResourcesBuildPhase', 'Resources', target);
}

/** The gallery reads the extension's own strings, and expo-widgets gives it none. */
const withIosWords: ConfigPlugin<Words> = (config, english) =>
  withXcodeProject(config, (mod) => {
    const languages = { en: english, ...(mod.locales as Record<string, Words>) };
    writeFileSync(
      join(mod.modRequest.platformProjectRoot, EXTENSION, CATALOG),
      JSON.stringify(stringCatalog(english, languages), null, 2),
    );
    addCatalogToExtension(mod.modResults);
    for (const tag of Object.keys(mod.locales ?? {})) mod.modResults.addKnownRegion(`"${tag}"`);
    return mod;
  });

/**
 * Puts the widget's name and description into the phone's language, in both widget galleries. It
 * takes their English, and `locales` has the rest. Listed before the widget libraries, it runs after them.
 */
const withWidgetWords: ConfigPlugin<Words> = (config, english) =>
  withIosWords(withAndroidWords(config, english), english);

export default withWidgetWords;
