import { saveCategory } from '@/state/actions/categoryActions';
import { runningSession } from '@/state/actions/timerActions';
import { chooseLanguage } from '@/state/following/followLanguage';
import { PALETTES, slotColorIn } from '@/theme/palette';
import { MADE_UP, offerLanguages } from '@test/madeUpLanguage';
import { settled } from '@test/settled';
import { stopSession } from '@test/timerSteps';
import { android, notificationsStandIn, runWidgetTask } from '@test/widgets/androidStandIn';
import { openPhone, reopen, STUDY, withTimer } from '@test/widgets/phone';
import { LONGEST_NAME } from '@test/widgets/timerStates';
import { nodesOf, textsOf } from '@test/widgets/trees';
import { phoneTimerSurface } from '../phoneTimerSurface';

const IDLE = ['+', 'No timer – tap to plan'];

describe.each(['light', 'dark'])('the %s widget', (scheme) => {
  const tile = () => android.tile[scheme];

  it('invites a plan when idle, and opens the Dial', async () => {
    await openPhone();
    expect(textsOf(tile())).toEqual(IDLE);
    expect(tile().props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'sweephand:///' },
    });
  });

  it('shows the colour with its digit, the category and the planned end', async () => {
    await withTimer();
    expect(textsOf(tile())).toEqual(['2', 'Study', 'ends 10:50']);
    expect(nodesOf(tile()).flatMap(({ props }) => props.backgroundColor ?? [])).toEqual([
      PALETTES[scheme].card,
      slotColorIn(scheme, 2).fill,
    ]);
  });

  it('shows the overrun in the category’s colour', async () => {
    const phone = await withTimer();
    phone.setTime('11:00');
    await reopen(phone);
    expect(nodesOf(tile()).at(-1).props).toMatchObject({
      text: 'over since 10:50',
      color: slotColorIn(scheme, 2).fill,
    });
  });

  it('cuts a 30-character name and not the time', async () => {
    saveCategory((await withTimer()).app, { name: LONGEST_NAME, slot: 2 }, STUDY);
    await settled();
    expect(nodesOf(tile()).slice(-2)).toMatchObject([
      { props: { text: LONGEST_NAME, maxLines: 1, truncate: 'END' } },
      { props: { text: 'ends 10:50', adjustsFontSizeToFit: true } },
    ]);
  });
});

describe('a redraw that Android asks for', () => {
  /** The bundle loads, but the app does not open. */
  function wakeWithoutApp(phone) {
    phone.app.close();
    android.tile = null;
    phoneTimerSurface(phone);
  }

  it('is idle before the app has ever opened', async () => {
    const phone = await openPhone();
    phone.storage.values.clear();
    wakeWithoutApp(phone);
    await runWidgetTask('WIDGET_ADDED');
    expect(textsOf(android.tile.light)).toEqual(IDLE);
  });

  it('turns to the overrun with the app closed, and writes nothing', async () => {
    const phone = await withTimer();
    const writes = [...phone.storage.writes];
    phone.setTime('11:10');
    wakeWithoutApp(phone);
    await runWidgetTask();
    expect(textsOf(android.tile.light)).toEqual(['2', 'Study', 'over since 10:50']);
    expect(phone.storage.writes).toEqual(writes);
  });

  it('does not bring back a timer whose Stop is still being stored', async () => {
    const phone = await withTimer();
    phone.storage.writesUntilKill = 0;
    stopSession(phone.app);
    await settled();
    await runWidgetTask();
    expect(textsOf(android.tile.light)).toEqual(IDLE);
  });
});

describe('after a change of language', () => {
  offerLanguages(MADE_UP);

  it('the widget is reworded, and stays so with the app closed', async () => {
    const phone = await withTimer();
    chooseLanguage(phone.app, MADE_UP.code);
    await settled();
    const texts = ['2', 'Study', expect.stringMatching(/^[^a-z]+ 10:50$/)];
    expect(textsOf(android.tile.light)).toEqual(texts);

    phone.app.close();
    android.tile = null;
    jest.isolateModules(() => {
      jest.requireActual('@/i18n/languages').LANGUAGES.push(MADE_UP);
      jest.requireActual('../android/homeWidget').homeWidget(phone);
    });
    await runWidgetTask();
    expect(textsOf(android.tile.light)).toEqual(texts);
  });

  it('the notification’s channel is renamed, with no timer running too', async () => {
    const { app } = await openPhone();
    chooseLanguage(app, MADE_UP.code);
    await settled();
    const [{ name, description }] = android.channels.values();
    expect(name + description).toMatch(/^[^a-z]+$/);
  });
});

describe('the notification', () => {
  it('is ongoing, silent and shown at once', async () => {
    await withTimer();
    const [{ content, trigger, channel }] = android.notifications.values();
    expect(content).toMatchObject({
      sticky: true,
      autoDismiss: false,
      sound: false,
      data: { quiet: true },
    });
    expect(channel).toMatchObject({ sound: null, enableVibrate: false });
    expect(Object.keys(trigger)).toEqual(['channelId']);
  });

  it('can fail without touching the timer or the widget', async () => {
    const refusal = new Error('The system refused');
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(notificationsStandIn, 'scheduleNotificationAsync').mockRejectedValueOnce(refusal);
    const { app } = await withTimer();
    expect(warn).toHaveBeenCalledWith(refusal);
    expect(runningSession(app)).not.toBeNull();
    expect(textsOf(android.tile.light)).toContain('Study');
  });
});
