import { screen } from 'expo-router/testing-library';
import { renderApp, waitUntil } from '@test/renderApp';
import { aCategory, aRunningSession } from '@test/rows';

const work = aCategory('Work', 1);

/** The props of every native view. A view whose owner renders again gets new ones. */
const viewProps = () =>
  screen.root.findAll(({ type }) => typeof type === 'string').map(({ props }) => props);

test('a tick renders nothing, and a new minute leaves the title, buttons and tabs alone', async () => {
  const device = await renderApp('/', { rows: [work, aRunningSession(work, '09:50', '10:20')] });
  const before = new Set(viewProps());

  await waitUntil(device, '10:00:01');
  expect(viewProps().filter((props) => !before.has(props)).length).toBe(0);

  await waitUntil(device, '10:01:00');
  const texts = ['19 m left', 'Timer', 'Work', 'Stop', 'History'];
  expect(texts.filter((text) => !before.has(screen.getByText(text).props))).toEqual(['19 m left']);
});
