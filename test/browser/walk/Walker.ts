import { expect } from '@playwright/test';
import { toIso } from '@/core/time';
import type { Point } from '@/domain/dial/geometry';
import type { Row } from '@/domain/rows';
import type { SeededRandom } from '../../../dev/seededRandom';
import type { AppDriver } from '../AppDriver';
import { atRest, CONTROLS } from '../front';
import { storedRows, untilSaved } from '../store';
import { GOALS } from './goals';
import { brokenRules } from './rules';

const LONGEST_TOAST_MS = 7000;

type Action =
  | 'tap'
  | 'type'
  | 'drag the dial'
  | 'drag the grid'
  | 'swipe'
  | 'wait'
  | 'leave and return'
  | 'reload';

/** Something that a person sets out to do, with whatever the screens offer at the time. */
export type Errand = (walker: Walker) => Promise<unknown>;

/** Takes one action at a time, and after each holds the stored rows to the rules. */
export class Walker {
  readonly trail: string[] = [];
  unmetGoals = GOALS;
  rows: Row[] = [];

  constructor(
    readonly app: AppDriver,
    readonly random: SeededRandom,
    public now: number,
  ) {}

  get running() {
    return this.rows.find((row) => 'state' in row && row.state === 'running');
  }

  oneIn(times: number) {
    return this.random.integer(1, times) === 1;
  }

  async act(kind: Action, detail: string, action: () => Promise<unknown>) {
    const { page, errors } = this.app;
    this.trail.push(`${toIso(this.now)} ${new URL(page.url()).pathname} ${kind} ${detail}`);
    await action();
    await untilSaved(page);

    const step = { before: this.rows, after: await storedRows(page), now: this.now, kind, detail };
    const faults = [...errors, ...brokenRules(step)];
    if (faults.length > 0) expect(faults, this.trail.slice(-20).join('\n')).toEqual([]);
    this.unmetGoals = this.unmetGoals.filter(({ isMetBy }) => !isMetBy(step));
    this.rows = step.after;
  }

  /** Picks one of the controls in front that have such a name, and scrolls to it. */
  find(name: RegExp, selector = CONTROLS) {
    return this.app.page.evaluate(
      ({ pattern, among, lot }) => {
        const nameOf = (control: Element) => control.ariaLabel ?? control.textContent;
        const root = [...document.querySelectorAll('body, [aria-modal=true]')].at(-1);
        const matches = [...root.querySelectorAll(among)].filter(
          (each) =>
            each.checkVisibility() &&
            !each.closest('[aria-hidden=true], [aria-disabled=true]') &&
            pattern.test(nameOf(each)),
        );
        const control = matches[lot % matches.length];
        if (!control) return null;
        control.scrollIntoView({ block: 'center' });
        const { x, y, width, height } = control.getBoundingClientRect();
        const { value } = control as HTMLInputElement;
        return { name: nameOf(control), value, x: x + width / 2, y: y + height / 2 };
      },
      { pattern: name, among: selector, lot: this.random.integer(0, 1e6) },
    );
  }

  /** Tells whether there was such a control to tap. */
  async tap(name: RegExp, selector?: string) {
    if (!name.source.includes('Undo')) await this.outlastToast();
    const control = await this.find(name, selector);
    if (control) await this.tapAt(control);
    return control !== null;
  }

  async tapAt({ x, y }: Point) {
    const name = await this.app.page.evaluate(
      ([left, top, controls]) => {
        const control = document.elementFromPoint(left, top)?.closest(controls);
        return control?.ariaLabel ?? control?.textContent ?? `no control at ${left}, ${top}`;
      },
      [x, y, CONTROLS] as const,
    );
    await this.act('tap', name, () => this.app.page.touchscreen.tap(x, y));
    // Another tap at the same instant would make a double tap.
    await this.advance(1000);
  }

  /** A toast can cover a control. */
  async outlastToast() {
    const { page } = this.app;
    if (await page.evaluate(() => document.querySelector('[role=status] > *') !== null)) {
      await this.app.outwait(LONGEST_TOAST_MS);
      await atRest(page);
    }
  }

  async type(label: string, text: string) {
    const field = await this.find(new RegExp(`^${label}`), 'input, textarea');
    if (!field || field.value === text) return;
    await this.act('type', `${label}: ${text}`, () =>
      this.app.page.getByRole('textbox', { name: label }).fill(text),
    );
  }

  advance(ms: number) {
    this.now += ms;
    return this.app.setTime(toIso(this.now));
  }

  /** Lets time pass, with the app in view or out of it. */
  wait(ms: number) {
    const isAway = this.oneIn(2);
    return this.act(isAway ? 'leave and return' : 'wait', `${ms} ms`, async () => {
      if (isAway) await this.app.setForeground(false);
      await this.advance(ms);
      await (isAway ? this.app.setForeground(true) : this.app.outwait(ms));
    });
  }

  /** Launches the app again, where it is or by a link. */
  reload(path = '') {
    const { page } = this.app;
    return this.act('reload', path, async () => {
      await (path ? page.goto(new URL(path, page.url()).href) : page.reload());
      await page.getByRole('heading').first().waitFor();
    });
  }
}
