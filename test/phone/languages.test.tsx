import { Platform } from 'react-native';
import { system } from '../fakeNotifications';
import { at } from '../rows';
import { android } from '../widgets/androidStandIn';
import { ios } from '../widgets/iosStandIn';
import { kill, launch } from './launch';
import { install, phone } from './nativeModules';

const IS_IOS = Platform.OS === 'ios';

const lineOf = ({ props }) => props.words.planned.nameFirst;

function wordsOutsideTheApp() {
  const { body, categoryIdentifier } = system.pending.get('remindAtEnd').content;
  const [{ title, subtitle }] = phone.quickActions;
  return {
    reminder: body,
    buttons: system.categories.get(categoryIdentifier).map(({ buttonTitle }) => buttonTitle),
    widget: IS_IOS ? lineOf(ios.timeline[0]) : android.tile.light.props.accessibilityLabel,
    lockScreen: IS_IOS
      ? lineOf(ios.activities[0])
      : system.shown.get('running-timer').content.title,
    quickAction: IS_IOS ? `${title} · ${subtitle}` : title.replaceAll('\u00a0', ' '),
  };
}

const IN_JAPANESE = {
  reminder: '予定の1時間30分が経ちました。タイマーは動き続けます。',
  buttons: ['停止', '15分延長'],
  widget: 'Lernen · 11:30まで',
  lockScreen: 'Lernen · 11:30まで',
  quickAction: 'Lernen · 1時間30分',
};

beforeEach(() => {
  jest.useFakeTimers({ now: at('09:59') });
  install();
});

afterEach(kill);

async function startOnGermanPhone() {
  phone.locale = { languageCode: 'de', regionCode: 'AT' };
  const app = await launch();
  await app.press('Übernehmen');
  jest.setSystemTime(at('10:00'));
  await app.drag(2, 45);
  await app.shows('noch 1 h 30 min');
  await app.until(() => expect(phone.quickActions).toHaveLength(1));
  return app;
}

test('what is outside the app follows the phone’s language, from the launch after a change', async () => {
  await startOnGermanPhone();
  expect(wordsOutsideTheApp()).toEqual({
    reminder: 'Die Zeit ist um. Du hattest 1 Stunde 30 Minuten geplant, der Timer läuft weiter.',
    buttons: ['Stopp', '+15 min'],
    widget: 'Lernen · bis 11:30',
    lockScreen: 'Lernen · bis 11:30',
    quickAction: IS_IOS ? 'Lernen · 1 Stunde 30 Minuten' : 'Lernen · 1 h 30 min',
  });

  phone.locale = { languageCode: 'ja', regionCode: 'JP' };
  const app = await launch();
  await app.until(() => expect(wordsOutsideTheApp()).toEqual(IN_JAPANESE));
});

test('a choice in Settings rewords it at once, and outlasts a launch', async () => {
  const app = await startOnGermanPhone();
  await app.openLink('sweephand:///settings/language');
  await app.press('日本語', 'radio');
  await app.until(() => expect(wordsOutsideTheApp()).toEqual(IN_JAPANESE));

  await (await launch()).shows('残り1時間30分');
  expect(wordsOutsideTheApp()).toEqual(IN_JAPANESE);
});
