import { runningSession } from '@/state/actions/timerActions';
import { at } from '@test/rows';
import { settled } from '@test/settled';
import { extendSession, stopSession } from '@test/timerSteps';
import { addActivity, ios } from '@test/widgets/iosStandIn';
import { openPhone, reopen, start, withTimer } from '@test/widgets/phone';

const entries = () => ios.timeline.map(({ timestamp, props }) => [timestamp, props.phase]);
const activityIds = () => ios.activities.map(({ id }) => id);

describe('the widget’s timeline', () => {
  it('turns to the overrun at the planned end, which Extend moves', async () => {
    const { app } = await withTimer();
    expect(entries()).toEqual([
      [at('10:00'), 'planned'],
      [at('10:50'), 'over'],
    ]);
    extendSession(app);
    await settled();
    expect(entries()[1]).toEqual([at('11:05'), 'over']);
  });

  it('has one entry once the planned end has passed', async () => {
    const phone = await withTimer();
    phone.setTime('11:00');
    await reopen(phone);
    expect(entries()).toEqual([[at('11:00'), 'over']]);
  });

  it('drops the coming overrun at Stop', async () => {
    stopSession((await withTimer()).app);
    await settled();
    expect(ios.timeline).toMatchObject([{ props: { running: false } }]);
  });
});

describe('the Live Activity', () => {
  it('opens the Dial and goes stale at the planned end, which Extend moves', async () => {
    const { app } = await withTimer();
    const [id] = activityIds();
    expect(ios.activities).toMatchObject([{ url: 'sweephand:///', staleDate: at('10:50') }]);
    extendSession(app);
    await settled();
    expect(ios.activities).toMatchObject([{ id, staleDate: at('11:05') }]);
  });

  it('is not started on iOS 17, where it would crash the widgets', async () => {
    await withTimer({ version: '17.7.1' });
    expect(ios.activities).toEqual([]);
    expect(ios.timeline[0].props.title).toBe('Study');
  });

  it('is found again after a relaunch, and any second one ends', async () => {
    const phone = await withTimer();
    const before = activityIds();
    addActivity();
    phone.setTime('13:59');
    await phone.relaunch();
    expect(activityIds()).toEqual(before);
  });

  it('is replaced well before iOS would end it', async () => {
    const phone = await withTimer();
    const [first] = activityIds();
    phone.setTime('14:00');
    await reopen(phone);
    await reopen(phone);
    expect(activityIds()).toEqual([first + 1]);
  });

  it('comes back when the app opens after iOS has ended it', async () => {
    const phone = await withTimer();
    ios.activities = [];
    await reopen(phone);
    expect(ios.activities).toHaveLength(1);
  });

  it('waits while the permission prompt keeps the app inactive', async () => {
    const phone = await openPhone();
    start(phone.app);
    phone.foreground.set(false);
    await settled();
    expect(ios.activities).toHaveLength(0);
    await reopen(phone);
    expect(ios.activities).toHaveLength(1);
  });
});

describe('when iOS refuses a Live Activity', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementationOnce(() => {}));

  it('the timer and the widget carry on', async () => {
    const { app } = await openPhone();
    ios.allowsActivities = false;
    start(app);
    await settled();
    expect(runningSession(app)).not.toBeNull();
    expect(ios.timeline[0].props.title).toBe('Study');
  });

  it('the ageing one stays', async () => {
    const phone = await withTimer();
    const [id] = activityIds();
    ios.allowsActivities = false;
    phone.setTime('15:00');
    await reopen(phone);
    expect(ios.activities).toMatchObject([{ id, props: { phase: 'over' } }]);
  });
});
