import { screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { press, renderApp } from '@test/renderApp';
import { aCategory, aRunningSession } from '@test/rows';

const work = aCategory('Work', 1);

const isDisplayed = (view) =>
  !view || (StyleSheet.flatten(view.props.style)?.display !== 'none' && isDisplayed(view.parent));

/** iOS's keyboard goes where VoiceOver does, and Android's to any button that is displayed. */
function keyboardReaches(name: string) {
  const includeHiddenElements = Platform.OS === 'android';
  return screen.queryAllByLabelText(name, { includeHiddenElements }).some(isDisplayed);
}

test('a keyboard reaches the buttons of the timer or of the dial, whichever shows', async () => {
  await renderApp('/', { rows: [work, aRunningSession(work, '09:50', '10:20')] });
  expect(['Stop', 'Start Work'].filter(keyboardReaches)).toEqual(['Stop']);
  await press('Stop');
  expect(['Stop', 'Start Work'].filter(keyboardReaches)).toEqual(['Start Work']);
});
