import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreOn } from '../backups';
import { iso } from '../rows';
import { rowsOn } from '../sync/household';
import { testDevice } from '../testDevice';

// The app wrote this with the first version of the format, and it must never be remade.
const text = readFileSync(join(__dirname, 'fixtures/backup1.jsonl'), 'utf8');

test('a backup of version 1 restores whole', async () => {
  jest.useFakeTimers();
  const device = await testDevice();
  await restoreOn(device, text);
  expect(device.data()).toMatchObject({
    categories: { active: { 1: { name: 'Work' }, 2: { name: 'Übung 勉強' } } },
    sessions: {
      running: { actualStart: iso('09:30'), plannedEnd: iso('10:30') },
      finished: { all: [{ note: 'Read "Dune",\nch. 2 📚', firstPlannedEnd: iso('07:45') }] },
    },
    plan: { all: [{ start: iso('16:30'), label: 'Lecture' }] },
    settings: { appearance: 'dark' },
  });
  expect(rowsOn(device).filter(({ deleted }) => deleted)).toHaveLength(1);
  expect(device.app.archive.unreadRows()).toEqual([]);
});
