import { Dimensions, type ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { clockMinute } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import type { ClockStore } from '@/state/clockStore';
import { GRID_HEIGHT, heightOf, HOUR_HEIGHT } from './geometry';

const EDGE = 44;
/** Points a millisecond, at the very edge. */
const TOP_SPEED = 0.3;
const LONGEST_FRAME_MS = 50;
const TREMBLE = 8;
const AT_REST_AFTER_MS = 80;
/** The height of the screen's header, the pager, the days' names and the tab bar. */
const LEAST_AROUND_WINDOW = 280;

/**
 * How hard a finger at `y` of the window pulls the grid, from -1 (up) to 1. An item that is picked
 * up near an edge pulls only once it has been carried towards that edge.
 */
export function edgePull(y: number, liftY: number, windowHeight: number): number {
  if (y < liftY - TREMBLE) return clamp((y - EDGE) / EDGE, -1, 0);
  if (y > liftY + TREMBLE) return clamp((y - windowHeight + EDGE) / EDGE, 0, 1);
  return 0;
}

/** The window that the grid scrolls behind. It lives outside React, so scrolling renders nothing. */
export class GridScroller {
  /** The offset at which scrolling last came to rest. It waits for a drag to end. */
  readonly rest: StoreApi<number> = createStore(() => 0);
  offset = 0;
  /** A guess until the window is measured. */
  height = Dimensions.get('window').height - LEAST_AROUND_WINDOW;
  private view: ScrollView | null = null;
  private isPulled = false;
  /** The next frame's request, for as long as an item is held. */
  private frame?: number;
  private restTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly clock: ClockStore) {
    this.focusOnNow();
  }

  attach(view: ScrollView | null): void {
    this.view = view;
  }

  resize(height: number): void {
    this.height = height;
  }

  /** A phone reports offsets late, which during a pull would drag the grid back. */
  noteOffset(offset: number): void {
    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => this.settle(), AT_REST_AFTER_MS);
    if (!this.isPulled) this.offset = offset;
  }

  /** Puts a height of the grid a third of the way down the window. */
  focusOn(y: number): void {
    this.scrollTo(y - this.height / 3);
    this.settle();
  }

  focusOnNow(): void {
    const { now, local } = this.clock.getState();
    this.focusOn(heightOf(clockMinute(now, local.zone)));
  }

  shows(top: number, bottom: number): boolean {
    return bottom > this.offset && top < this.offset + this.height;
  }

  reveal(y: number): void {
    if (y < this.offset || y + 2 * HOUR_HEIGHT > this.offset + this.height) this.focusOn(y);
  }

  /** Scrolls on each frame that `pull` is not 0, until `stopPulling`. */
  startPulling(pull: () => number, onScrolled: () => void): void {
    let lastTime: number | undefined;
    const step = (time: number): void => {
      const speed = pull() * TOP_SPEED;
      this.isPulled = speed !== 0;
      if (this.isPulled) {
        this.scrollTo(this.offset + speed * clamp(time - (lastTime ?? time), 0, LONGEST_FRAME_MS));
        onScrolled();
      }
      lastTime = time;
      this.frame = requestAnimationFrame(step);
    };
    this.stopPulling();
    this.frame = requestAnimationFrame(step);
  }

  stopPulling(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    this.frame = undefined;
    this.isPulled = false;
    this.settle();
  }

  private settle(): void {
    if (this.frame === undefined) this.rest.setState(this.offset);
  }

  private scrollTo(offset: number): void {
    this.offset = clamp(offset, 0, Math.max(0, GRID_HEIGHT - this.height));
    this.view?.scrollTo({ y: this.offset, animated: false });
  }
}
