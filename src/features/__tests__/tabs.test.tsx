import { screen } from 'expo-router/testing-library';
import { goToTab, pressTab, renderApp, waitUntil } from '@test/renderApp';

/** The native screens that have been told that they are on top. The stack's own is one. */
const screensOnTop = () =>
  screen.root.findAll(({ type, props }) => type === 'RNSScreen' && props.activityState === 2)
    .length;

test('a frozen tab that is left as soon as it is chosen does not stay on top', async () => {
  const device = await renderApp('/statistics');
  await goToTab('Dial');
  await waitUntil(device, '10:00:01');
  const usual = screensOnTop();

  await pressTab('Statistics');
  await pressTab('Dial');
  await waitUntil(device, '10:00:02');
  expect(screen).toHavePathname('/');
  expect(screensOnTop()).toBe(usual);
});
