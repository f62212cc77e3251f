import { aCategory, aRunningSession, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { sendToTimer } from '../actions/timerActions';

const work = aCategory('Work', 1);
const calls = aCategory('Calls', 2);

const toCall = ({ id }) => ({
  type: 'switch',
  sessionId: id,
  plan: { categoryId: calls.id, durationMin: 20 },
});

/** As stored, so that a second running row would show. */
const sessionsOn = ({ app }) =>
  app.archive
    .rows()
    .filter(({ kind }) => kind === 'session')
    .map(({ categoryId, state }) => `${categoryId === work.id ? 'Work' : 'Calls'} ${state}`)
    .sort()
    .join(', ');

test('a kill at any write of a switch leaves one timer, and loses no record', async () => {
  // Across the end of a month, the two rows are stored apart.
  const running = aRunningSession(work, '2027-01-31T23:30Z', '2027-02-01T01:30Z');
  const outcomes = [];
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const device = await testDevice({ rows: [work, calls, running], time: '2027-02-01T00:07Z' });
    await device.app.disk.saved();
    device.storage.writesUntilKill = writes;
    sendToTimer(device.app, toCall(running));
    await settled();
    wasKilled = device.storage.writesUntilKill < 0;
    outcomes.push(sessionsOn(await device.relaunch()));
  }
  expect(outcomes.length).toBeGreaterThan(3);
  expect([...new Set(outcomes)]).toEqual(['Work running', 'Calls running, Work finished']);
});

test.each([
  ['09:23', 'Calls running, Work finished'],
  ['09:58', 'Calls running, Work discarded'],
  ['10:00', 'Calls running, Work discarded'],
])('at 10:00, a double tap on a switch from Work since %s leaves: %s', async (start, expected) => {
  const running = aRunningSession(work, start, '11:00');
  const device = await testDevice({ rows: [work, calls, running] });
  sendToTimer(device.app, toCall(running));
  sendToTimer(device.app, toCall(running));
  expect(sessionsOn(device)).toBe(expected);
});

test('the way back from a rest takes up the note again', async () => {
  const followedBy = { categoryId: calls.id, durationMin: 5, backMin: 25 };
  const running = aRunningSession(work, '09:35', '10:00', { note: 'Report', followedBy });
  const device = await testDevice({ rows: [work, calls, running] });
  const notes = ['10:00', '10:05', '10:30', '10:35'].map((time) => {
    device.setTime(time);
    const sessionId = device.data().sessions.running.id;
    return sendToTimer(device.app, { type: 'next', sessionId }).running.note;
  });
  expect(notes).toEqual([undefined, 'Report', undefined, 'Report']);
});

describe('with a timer from 09:00 that has been shown at 10:01', () => {
  const running = aRunningSession(work, '09:00', '10:00');
  const stopAt = (device, time) => {
    device.setTime(time);
    return sendToTimer(device.app, { type: 'stop', sessionId: running.id });
  };
  const comeBackAt = (device, time) => {
    device.foreground.set(false);
    device.setTime(time);
    device.foreground.set(true);
  };
  const shown = () => testDevice({ rows: [work, running], time: '10:01' });

  test('after the clock goes back an hour, Stop asks for the length, also after a relaunch', async () => {
    const device = await shown();
    await device.app.disk.saved();
    expect(stopAt(device, '09:01').type).toBe('askLength');
    expect(stopAt(await device.relaunch(), '09:01').type).toBe('askLength');
  });

  test('it still asks once the clock has caught up, since that hour would be missing', async () => {
    const device = await shown();
    comeBackAt(device, '09:01');
    expect(stopAt(device, '10:30').type).toBe('askLength');
  });

  test('a correction of a few seconds asks nothing', async () => {
    expect(stopAt(await shown(), '10:00:55').ended.actualEnd).toBe(iso('10:00:55'));
  });
});
