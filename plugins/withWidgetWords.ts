import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Gives Android the English for the strings that `locales` translates. Left to itself,
 * react-native-android-widget marks a description as untranslatable and makes no string of a label.
 * Listed before it, this runs after it.
 */
const withWidgetWords: ConfigPlugin<Record<string, string>> = (config, english) =>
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

export default withWidgetWords;
