import fc from 'fast-check';
import { MINUTE, SECOND } from '@/core/time';
import { eventFor } from '@/domain/outsideRequests';
import { SOUNDS } from '@/domain/sounds';
import { aCategory, aRunningSession, aSettingsRow, at, iso } from '@test/rows';
import { settled } from '@test/settled';
import { testDevice } from '@test/testDevice';
import { discardSession, extendSession, startSession, stopSession } from '@test/timerSteps';
import { saveCategory } from '../actions/categoryActions';
import { changeSettings } from '../actions/settingsActions';
import { sendToTimer } from '../actions/timerActions';
import { storeRows } from '../commit';

const study = aCategory('Study', 1);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

async function phone(settings = {}, scheduler = {}) {
  const device = await testDevice({
    rows: [study, aSettingsRow({ remindOver30: false, ...settings })],
  });
  Object.assign(device.reminders, scheduler);
  await settled();
  return device;
}

async function start(device, durationMin) {
  startSession(device.app, { categoryId: study.id, durationMin });
  await settled();
}

async function pending(device) {
  await settled();
  return [...device.reminders.pending.values()].sort((a, b) => a.at - b.at);
}

const pendingTimes = async (device) =>
  (await pending(device)).map((reminder) => new Date(reminder.at).toISOString().slice(11, 16));

function pressTwice(device, id, action, time) {
  const event = eventFor({ ...device.reminders.pending.get(id), action }, device.data().categories);
  device.setTime(time);
  sendToTimer(device.app, event);
  sendToTimer(device.app, event);
}

async function tickAt(device, time) {
  device.setTime(time);
  await jest.advanceTimersByTimeAsync(SECOND);
}

describe('scheduling', () => {
  test('50 minutes from 10:00 rings at 10:45 and 10:50, and after Extend only at 11:00 and 11:05', async () => {
    const device = await phone({ remindBefore5: true });
    await start(device, 50);
    expect(await pendingTimes(device)).toEqual(['10:45', '10:50']);
    extendSession(device.app);
    expect(await pendingTimes(device)).toEqual(['11:00', '11:05']);
  });

  test('5 minutes with both switches on rings only at the end', async () => {
    const device = await phone({ remindBefore5: true });
    await start(device, 5);
    expect(await pendingTimes(device)).toEqual(['10:05']);
    expect(console.warn).not.toHaveBeenCalled();
  });

  test('by default the end chimes, and again 30 minutes on, and nothing rings before it', async () => {
    const device = await testDevice({ rows: [study] });
    await start(device, 50);
    expect(await pending(device)).toMatchObject([
      { at: at('10:50'), sound: 'chime' },
      { at: at('11:20'), body: 'Still going? That’s 30 minutes past the 50 minutes you planned.' },
    ]);
  });

  test('reminders name the category and the plan, and follow a rename', async () => {
    const device = await phone({ remindBefore5: true });
    await start(device, 90);
    saveCategory(device.app, { name: 'Thesis', slot: 1 }, study);
    expect(await pending(device)).toMatchObject([
      { title: 'Thesis', body: '5 minutes left of the 1 hour 30 minutes you planned.' },
      {
        title: 'Thesis',
        body: 'Time’s up. You planned 1 hour 30 minutes, and the timer keeps running.',
      },
    ]);
  });

  test('from the planned end on, a button starts what follows, once, and the next leads back', async () => {
    const device = await phone({ remindBefore5: true, remindOver30: true });
    const rest = aCategory('Rest', 2);
    storeRows(device.app, [rest], { isPending: false });
    const followedBy = { categoryId: rest.id, durationMin: 5, backMin: 25 };
    startSession(device.app, { categoryId: study.id, durationMin: 25, followedBy });
    const labels = async () =>
      (await pending(device)).map(({ buttons }) => buttons.map(({ label }) => label).join(', '));
    expect(await labels()).toEqual([
      'Stop, Extend +15 m',
      'Start Rest 5\u00a0m, Stop, Extend +15 m',
      'Start Rest 5\u00a0m, Stop, 15 m from now',
    ]);

    pressTwice(device, 'remindAtEnd', 'next', '10:26');
    expect(await pendingTimes(device)).toEqual(['10:31', '11:01']);
    expect((await labels())[0]).toBe('Start Study 25\u00a0m, Stop, Extend +15 m');
  });

  test('at 30 minutes over, “15 m from now” makes it ring again', async () => {
    const device = await phone({ remindOver30: true });
    await start(device, 10);
    pressTwice(device, 'remindOver30', 'fromNow', '10:42');
    expect(await pendingTimes(device)).toEqual(['10:57', '11:27']);
  });

  test.each([
    [true, ['10:10', '10:40'], ['10:10', '10:40']],
    [false, [], ['10:40']],
  ])(
    'settings from before the later reminder, with the planned end’s %s, ring at %j',
    async (remindAtEnd, times, timesOnceSwitchedOn) => {
      const device = await phone({ remindAtEnd, remindOver30: undefined });
      await start(device, 10);
      expect(await pendingTimes(device)).toEqual(times);
      changeSettings(device.app, { remindOver30: true });
      expect(await pendingTimes(device)).toEqual(timesOnceSwitchedOn);
    },
  );

  test('a change of appearance leaves the reminders alone', async () => {
    const device = await phone();
    await start(device, 50);
    const cancel = jest.spyOn(device.reminders, 'cancel');
    changeSettings(device.app, { appearance: 'dark' });
    expect(await pendingTimes(device)).toEqual(['10:50']);
    expect(cancel).not.toHaveBeenCalled();
  });

  test('switching one reminder on leaves the other as it is', async () => {
    const device = await phone();
    await start(device, 50);
    const [atEnd] = await pending(device);
    changeSettings(device.app, { remindBefore5: true });
    expect(await pendingTimes(device)).toEqual(['10:45', '10:50']);
    expect((await pending(device))[1]).toBe(atEnd);
  });

  test('with room for one, the end is the one that rings', async () => {
    const device = await phone({ remindBefore5: true }, { capacity: 1 });
    await start(device, 50);
    expect(await pendingTimes(device)).toEqual(['10:50']);
  });

  test('a relaunch removes those of a session that was stopped just before a kill', async () => {
    const device = await phone();
    await start(device, 50);
    jest.spyOn(device.reminders, 'cancel').mockReturnValueOnce(new Promise(() => {}));
    stopSession(device.app);
    expect(await pendingTimes(device)).toEqual(['10:50']);
    expect(await pendingTimes(await device.relaunch())).toEqual([]);
  });

  test('a relaunch puts back the alarms that a force-stop removed', async () => {
    const device = await phone();
    await start(device, 50);
    device.reminders.pending.clear();
    expect(await pendingTimes(await device.relaunch())).toEqual(['10:50']);
  });

  test('a session that a full disk cannot save still rings, and is silent once stopped', async () => {
    const device = await phone();
    device.storage.failsToWrite = true;
    await start(device, 50);
    expect(await pendingTimes(device)).toEqual(['10:50']);
    stopSession(device.app);
    expect(await pendingTimes(device)).toEqual([]);
  });

  test('after any run of actions, exactly what the session and the settings call for is pending', async () => {
    const step = (name, values, run) => values.map((value) => ({ name, value, run }));
    const just = (name, run) => step(name, fc.constant(null), run);
    const minutes = fc.constantFrom(5, 10, 50, 720);
    const startElsewhere = ({ app, clock }, durationMin) => {
      const [from, to] = [0, durationMin].map((m) => new Date(clock.time + m * MINUTE).toJSON());
      storeRows(app, [aRunningSession(study, from, to)], { isPending: false });
    };
    const wait = ({ clock, reminders }, seconds) => {
      clock.time += seconds * SECOND;
      for (const [id, reminder] of reminders.pending)
        if (reminder.at <= clock.time) reminders.pending.delete(id);
    };
    const settings = fc.record(
      {
        remindAtEnd: fc.boolean(),
        remindBefore5: fc.boolean(),
        remindOver30: fc.boolean(),
        soundId: fc.constantFrom(...SOUNDS, 'from-a-newer-version'),
      },
      { requiredKeys: [] },
    );
    const anyStep = fc.oneof(
      step('start', minutes, start),
      step('start elsewhere', minutes, startElsewhere),
      step('wait', fc.constantFrom(1, 299, 300, 1200, 3600), wait),
      step('set', settings, ({ app }, change) => changeSettings(app, change)),
      step('rename', fc.constantFrom('Thesis', '読書'), ({ app, data }, name) =>
        saveCategory(app, { name, slot: 1 }, data().categories.all[0]),
      ),
      step('foreground', fc.boolean(), ({ foreground }, isActive) => foreground.set(isActive)),
      just('extend', ({ app }) => extendSession(app)),
      just('stop', ({ app }) => stopSession(app)),
      just('discard', ({ app }) => discardSession(app)),
      just('relaunch', null),
    );

    function calledFor({ data, clock }) {
      const { sessions, categories, settings: chosen } = data();
      if (!sessions.running) return [];
      const { id: sessionId, plannedEnd } = sessions.running;
      const sound = SOUNDS.includes(chosen.soundId) ? chosen.soundId : 'chime';
      const end = Date.parse(plannedEnd);
      return [
        chosen.remindBefore5 && end - 5 * MINUTE,
        chosen.remindAtEnd && end,
        chosen.remindOver30 && end + 30 * MINUTE,
      ]
        .filter((time) => time > clock.time)
        .map((time) => ({ at: time, sound, title: categories.all[0].name, sessionId, plannedEnd }));
    }

    const scheduler = fc.record({
      platform: fc.constantFrom('ios', 'android'),
      state: fc.constantFrom('allowed', 'askable', 'blocked'),
      accepts: fc.boolean(),
    });
    const bursts = fc.array(fc.array(anyStep, { minLength: 1, maxLength: 3 }), { minLength: 10 });
    await fc.assert(
      fc.asyncProperty(settings, scheduler, bursts, async (chosen, ways, run) => {
        let device = await phone(chosen, ways);
        for (const burst of run) {
          for (const action of burst) {
            if (action.run) await action.run(device, action.value);
            else device = await device.relaunch();
          }
          expect(await pending(device)).toMatchObject(calledFor(device));
        }
        device.app.close();
      }),
      { numRuns: 200 },
    );
  });
});

describe.each(['ios', 'android'])('the prompt on %s', (platform) => {
  test('comes at the first start, once the session is saved, and never again', async () => {
    let device = await phone({}, { platform, state: 'askable', accepts: false });
    device.storage.writesUntilKill = 0;
    await start(device, 10);
    expect(device.reminders.prompts).toBe(0);

    device = await device.relaunch();
    await start(device, 10);
    expect(device.reminders.prompts).toBe(1);
    expect(device.data().sessions.running).toMatchObject({ plannedEnd: iso('10:10') });

    device = await device.relaunch();
    discardSession(device.app);
    await start(device, 10);
    expect(device.reminders.prompts).toBe(1);
  });

  test('left unanswered, holds nothing up and comes again after a relaunch', async () => {
    const device = await phone({}, { platform, state: 'askable', accepts: new Promise(() => {}) });
    await start(device, 10);
    extendSession(device.app);
    expect(await pendingTimes(device)).toEqual(['10:25']);
    expect(device.reminders.prompts).toBe(1);

    await pending(await device.relaunch());
    expect(device.reminders.prompts).toBe(2);
  });
});

describe('the app’s own sound', () => {
  test.each(['blocked', 'muted'])('plays once for each reminder that is %s', async (state) => {
    const device = await phone({ remindBefore5: true, soundId: 'harp' }, { state });
    await start(device, 10);
    const counts = [];
    for (const time of ['10:04:59', '10:05', '10:09:59', '10:10', '10:10:01', '10:12']) {
      await tickAt(device, time);
      counts.push(device.sounds.played.length);
    }
    expect(counts).toEqual([0, 1, 1, 2, 2, 2]);
    expect(device.sounds.played[1]).toEqual({ sound: 'harp', purpose: 'reminder' });
  });

  test.each([
    ['the notification rings', {}, 'allowed'],
    ['the sound is Silent', { soundId: 'silent' }, 'blocked'],
    ['the switch is off', { remindAtEnd: false }, 'blocked'],
  ])('does not play when %s', async (_, settings, state) => {
    const device = await phone(settings, { state });
    await start(device, 10);
    await tickAt(device, '10:10');
    expect(device.sounds.played).toEqual([]);
  });

  test('does not play late, on a return or on a relaunch', async () => {
    const device = await phone({}, { state: 'blocked' });
    await start(device, 10);
    device.foreground.set(false);
    await tickAt(device, '10:10:01');
    device.foreground.set(true);
    await tickAt(device, '10:10:02');
    await tickAt(await device.relaunch(), '10:10:03');
    expect(device.sounds.played).toEqual([]);
  });

  test('gives way once notifications are allowed in the system’s settings', async () => {
    const device = await phone({}, { state: 'blocked' });
    await start(device, 10);
    device.foreground.set(false);
    device.reminders.state = 'allowed';
    device.foreground.set(true);
    await settled();
    await tickAt(device, '10:10');
    expect(device.sounds.played).toEqual([]);
  });

  test('stands in for the one reminder that the system failed to take', async () => {
    const device = await phone({ remindBefore5: true });
    const { schedule } = device.reminders;
    device.reminders.schedule = (id, ...rest) =>
      id === 'remindAtEnd' ? Promise.reject(new Error('Refused')) : schedule(id, ...rest);
    await start(device, 10);
    expect(await pendingTimes(device)).toEqual(['10:05']);
    await tickAt(device, '10:05');
    expect(device.sounds.played).toHaveLength(0);
    await tickAt(device, '10:10');
    expect(device.sounds.played).toHaveLength(1);
  });
});
