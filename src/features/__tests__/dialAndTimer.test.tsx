import { act, screen } from 'expo-router/testing-library';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { actOnTimer } from '@/flows/timerFlow';
import { goToTab, press, renderApp, waitUntil } from '@test/renderApp';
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

test('a timer that was stopped while its tab was frozen is back at its top for the next', async () => {
  const running = aRunningSession(work, '09:50', '10:20');
  const device = await renderApp('/', { rows: [work, running] });
  await goToTab('History');
  await waitUntil(device, '10:00:01');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  await act(() => actOnTimer(device.app, { type: 'stop', sessionId: running.id }));
  await waitUntil(device, '10:00:02');
  await goToTab('Dial');
  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
