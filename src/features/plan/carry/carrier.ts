import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Zone } from '@/core/calendar';
import { clamp } from '@/core/numbers';
import type { Point } from '@/domain/dial/geometry';
import { draggedStart, type Spot } from '@/domain/plan/planSnapping';
import { zoneOf, type App } from '@/state/app';
import { spotAt, type Grid } from '../grid/geometry';
import { edgePull, GridScroller } from '../grid/gridScroller';
import type { ItemTime } from '../itemTime';

/** A point of the grid, and the same point of the screen. */
interface Touch extends Point {
  readonly absoluteX: number;
  readonly absoluteY: number;
}

interface Grip {
  readonly lifted: ItemTime;
  readonly grid: Grid;
  readonly zone: Zone;
  readonly spot: Spot;
  /** From the screen to the grid's window, which stays put while the grid scrolls. */
  readonly inWindow: (touch: Touch) => Point;
}

/** Carries one itemTime over the grid, and scrolls the grid while that is held at an edge. */
export class Carrier {
  /** Where it would land, or null. It changes at each step of the grid, not at each move. */
  readonly held: StoreApi<ItemTime | null> = createStore<ItemTime | null>(() => null);
  readonly scroller: GridScroller;
  private grip: Grip | null = null;
  private finger: Touch = { x: 0, y: 0, absoluteX: 0, absoluteY: 0 };

  constructor(private readonly app: App) {
    this.scroller = new GridScroller(app.clock);
  }

  touch(finger: Touch): void {
    this.finger = finger;
  }

  /** Picks up whatever lies where the finger came down. */
  lift(grid: Grid, itemTimeAt: (point: Point) => ItemTime | null): void {
    const { scroller, app, finger: down } = this;
    const lifted = itemTimeAt(down);
    if (!lifted) return;

    const liftY = down.y - scroller.offset;
    const inWindow = ({ absoluteX, absoluteY }: Touch): Point => ({
      x: down.x + absoluteX - down.absoluteX,
      y: liftY + absoluteY - down.absoluteY,
    });
    const zone = zoneOf(app);
    this.grip = { lifted, grid, zone, inWindow, spot: spotAt(grid, down) };
    this.held.setState(lifted, true);
    app.services.playHaptic('press');
    scroller.startPulling(
      () => edgePull(inWindow(this.finger).y, liftY, scroller.height),
      () => this.follow(this.finger),
    );
  }

  follow(finger: Touch): void {
    if (!this.grip) return;
    this.finger = finger;
    const { lifted, grid, zone, spot, inWindow } = this.grip;
    const { offset, height } = this.scroller;
    const { x, y } = inWindow(finger);
    const reached = spotAt(grid, { x, y: offset + clamp(y, 0, height) });
    const start = draggedStart(lifted.start, spot, reached, zone);
    if (start === this.held.getState()?.start) return;
    this.held.setState({ ...lifted, start }, true);
    this.app.services.playHaptic('tick');
  }

  /** Ends the drag, and gives what was held where it was last shown. */
  letGo(): ItemTime | null {
    const itemTime = this.held.getState();
    this.grip = null;
    this.scroller.stopPulling();
    this.held.setState(null);
    return itemTime;
  }
}
