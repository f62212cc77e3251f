import type { CDPSession, Page, ViewportSize } from '@playwright/test';
import { DIAL, pointAt, ringRadius } from '@/domain/dial/geometry';
import { TAP } from '@/domain/dial/sweep';
import type { Slot } from '@/domain/limits';
import { PHONE, safeAreasOf } from '../../scripts/chromium';
import { at } from '../rows';
import { atRest } from './front';
import { mouse, type Pointer } from './pointers';
import { untilSaved } from './store';
import { holdLongTimers, runOutTimers } from './timers';

export type Role = Parameters<Page['getByRole']>[0];

interface OpenOptions {
  rows?: readonly unknown[];
  /** As `at` takes it. The clock stands still there, while timers of up to a second run. */
  time?: string;
}

interface SweepOptions {
  slot?: Slot;
  from?: number;
  by: number;
  steps?: number;
  pointer?: Pointer;
}

/** Drives the exported app as a person would: by role and name, and with real pointer events. */
export class AppDriver {
  readonly errors: string[] = [];
  protected isInstalled = false;
  private phone?: Promise<void>;
  private session?: CDPSession;
  private seed?: { dispose(): Promise<void> };

  constructor(
    readonly page: Page,
    protected readonly siteUrl: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
  }

  async open(path = '/', { rows, time = '10:00' }: OpenOptions = {}) {
    if (this.isInstalled) await untilSaved(this.page);
    await this.setTime(time);
    await (this.phone ??= this.setUpPhone());
    if (rows) {
      await this.seed?.dispose();
      this.seed = await this.page.addInitScript(
        `globalThis.sweephandSeed = ${JSON.stringify(rows)}`,
      );
    }
    await this.page.goto(this.siteUrl + path);
    await this.untilLaunched();
  }

  async reload() {
    await untilSaved(this.page);
    await this.page.reload();
    await this.untilLaunched();
  }

  private async setUpPhone() {
    await holdLongTimers(this.page);
    await this.resize(this.page.viewportSize() ?? PHONE.viewport);
  }

  private async untilLaunched() {
    await this.page.getByRole('heading').first().waitFor();
    await atRest(this.page);
    this.isInstalled = true;
  }

  private async devtools() {
    return (this.session ??= await this.page.context().newCDPSession(this.page));
  }

  /** Makes the page a screen of this size, with the safe areas that such a screen has. */
  async resize(viewport: ViewportSize, insets = safeAreasOf(viewport)) {
    const devtools = await this.devtools();
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
    // The app learns of new safe areas when a CSS transition of them ends.
    await this.page.waitForFunction(
      '!document.getAnimations().some((each) => each instanceof CSSTransition)',
    );
  }

  /** It applies from the next launch. */
  async setTextSize(scale: number) {
    const devtools = await this.devtools();
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  }

  setTime(time: string) {
    return this.page.clock.setFixedTime(at(time));
  }

  /** Ends the waits that take up to so long, such as a toast's. The clock stays where it is. */
  outwait(ms: number) {
    return runOutTimers(this.page, ms);
  }

  setForeground(isActive: boolean) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isActive ? 'visible' : 'hidden',
    );
  }

  control(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.control('button', name);
  }

  choice(name: string | RegExp) {
    return this.control('radio', name);
  }

  /** Visible text only, since screens underneath stay mounted. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async goToTab(name: 'Dial' | 'History' | 'Plan' | 'Statistics') {
    await this.control('tab', new RegExp(name)).click();
    await atRest(this.page);
  }

  /** Maps a radius and an angle on the dial to the page. */
  async dialPoints() {
    const box = await this.page.getByTestId('dial').boundingBox();
    if (!box) throw new Error('The dial is not showing.');
    return (radius: number, degrees: number) => {
      const { x, y } = pointAt((radius * box.width) / DIAL.size, degrees);
      return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
    };
  }

  /** Drags along a ring by so many degrees, and holds on. */
  async holdSweep({ slot = 1, from = 300, by, steps = 3, pointer }: SweepOptions) {
    const held = pointer ?? (await mouse(this.page));
    const onDial = await this.dialPoints();
    await held.down(onDial(ringRadius(slot), from));
    for (let step = 1; step <= steps; step++)
      await held.move(onDial(ringRadius(slot), from + (by * step) / steps));
    return held;
  }

  /** Takes a moment over it, as a person does, so that a short drag is no tap. */
  async sweep(options: SweepOptions) {
    const held = await this.holdSweep(options);
    await this.page.clock.fastForward(TAP.longestWithLengthMs);
    await held.up();
  }
}
