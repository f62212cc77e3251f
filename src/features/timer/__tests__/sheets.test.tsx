import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openTimer } from '@/flows/navigation';
import { storeRows } from '@/state/commit';
import { press, renderApp } from '@test/renderApp';
import { aCategory, aRunningSession, iso } from '@test/rows';

const work = aCategory('Work', 1);
const running = aRunningSession(work, '09:50', '10:20');
const rows = [work, running];

test('a sheet closes with its session, and stays closed if that runs again', async () => {
  const { app } = await renderApp('/', { rows });
  const arrive = (row) => act(async () => storeRows(app, [row], { isPending: false }));
  await press('Add a note');
  expect(screen.getByLabelText('Note')).toBeVisible();

  await arrive({ ...running, state: 'finished', actualEnd: iso('10:00') });
  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  await arrive(running);
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.getByText('20 m left')).toBeVisible();
});

test('a half-typed note outlasts a reminder that opens the timer’s own screen', async () => {
  await renderApp('/', { rows });
  await press('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Chapter');

  await act(async () => openTimer());
  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  await press(/^Hide/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chapter');
});
