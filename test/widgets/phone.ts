import { startSession } from '@test/timerSteps';
import { phoneTimerSurface } from '../../targets/phoneTimerSurface';
import { aCategory, at } from '../rows';
import { settled } from '../settled';
import { testDevice } from '../testDevice';
import { testServices } from '../testServices';
import { resetAndroid } from './androidStandIn';
import { ios, resetIos } from './iosStandIn';

jest.mock('expo-notifications', () => jest.requireActual('./androidStandIn').notificationsStandIn);

export const STUDY = aCategory('Study', 2);

/** The real stores joined to the real surface, on stand-ins for the system behind it. */
export async function openPhone({ rows = [], hasWidgets = true, version } = {}) {
  resetIos({ hasWidgets, version });
  resetAndroid({ hasWidgets });
  const { clock, foreground, locales, storage } = testServices();
  const system = { clock, foreground, locales, storage };
  ios.isAppActive = foreground.isActive;
  const services = { clock, foreground, timerSurface: phoneTimerSurface(system) };

  async function phoneOf(device) {
    await settled();
    return {
      ...system,
      app: device.app,
      setTime: (time) => void (clock.time = at(time)),
      async relaunch() {
        services.timerSurface = phoneTimerSurface(system);
        return phoneOf(await device.relaunch());
      },
    };
  }
  return phoneOf(await testDevice({ rows: [STUDY, ...rows], services }));
}

export const start = (app) => startSession(app, { categoryId: STUDY.id, durationMin: 50 });

/** A phone on which Study runs from 10:00 to 10:50. */
export async function withTimer(options?) {
  const phone = await openPhone(options);
  start(phone.app);
  await settled();
  return phone;
}

/** Leaves the app and comes back to it. */
export function reopen({ foreground }) {
  foreground.set(false);
  foreground.set(true);
  return settled();
}
