import type { Span } from '@/core/time';
import type { Documents, OpenProblem } from '@/data/disk';
import { dependsOn, type PartialData } from '@/domain/partialData';
import type { SpanData, UserData } from '@/domain/userData';
import type { App } from './app';

/** Few enough that a drag under way does not stutter. */
const CHUNKS_PER_READ = 12;
/** Each step copies what is loaded already, so more steps for more rows would be quadratic. */
const MAX_STEPS = 16;

/** Loads what a span needs, or without one, everything. After one failure, every load fails. */
export type Load = (span?: Span) => Promise<OpenProblem | null>;

export function createLoader({
  disk,
  archive,
  data,
}: Pick<App, 'disk' | 'archive' | 'data'>): Load {
  const chunksPerStep = Math.max(CHUNKS_PER_READ, Math.ceil(disk.names.length / MAX_STEPS));
  let last: Promise<unknown> = Promise.resolve();
  let problem: OpenProblem | null = null;

  const neededFor = (span?: Span): string[] =>
    archive
      .unloadedChunks()
      .filter((chunk) => !span || dependsOn(span, chunk.span))
      // Oldest first, since a timeline grows cheaply at its end.
      .sort((a, b) => a.span.start - b.span.start || 0)
      .map(({ name }) => name);

  function publish(documents: Documents): void {
    const { removed, added } = archive.load(documents);
    const unloaded = archive.unloadedChunks().map(({ span }) => span);
    data.setState((held) =>
      (removed.length > 0 ? held.changed(removed, []) : held).withLoaded(added, unloaded),
    );
  }

  /** False once there is nothing more to do. */
  async function step(span?: Span): Promise<boolean> {
    const names = neededFor(span).slice(0, chunksPerStep);
    if (names.length === 0 || problem) return false;
    const batches: Documents[] = [];
    while (names.length > 0) {
      const batch = await disk.read(names.splice(0, CHUNKS_PER_READ));
      if (!batch.ok) {
        problem = batch.problem;
        return false;
      }
      batches.push(batch.value);
    }
    publish(new Map(batches.flatMap((batch) => [...batch])));
    const hasMore = neededFor(span).length > 0;
    if (!hasMore) archive.save();
    return hasMore;
  }

  // Steps take turns, so a screen's span waits for one step of a long load at most.
  return async (span) => {
    while (await (last = last.then(() => step(span))));
    return problem;
  };
}

const nextChange = ({ data }: App): Promise<void> =>
  new Promise((resolve) => {
    const unsubscribe = data.subscribe(() => resolve(unsubscribe()));
  });

/** After a failed read, which takes the screens away, this waits for good. */
async function withAnswer<Answer, Result>(
  app: App,
  ask: (data: PartialData) => Answer | undefined,
  act: (answer: Answer) => Result,
): Promise<Result> {
  for (;;) {
    const answer = ask(app.data.getState());
    // Handed to a function, since an awaited answer could be stale: a double tap would act twice.
    if (answer) return act(answer);
    await nextChange(app);
  }
}

/** Acts on a span's data: at once if that is loaded, and otherwise as soon as it is. */
export function withDataDuring<Result>(
  app: App,
  span: Span,
  act: (data: SpanData) => Result,
): Promise<Result> {
  void app.load(span);
  return withAnswer(app, (data) => data.during(span), act);
}

/** The same for an action that needs every row. */
export function withAllData<Result>(app: App, act: (data: UserData) => Result): Promise<Result> {
  void app.load();
  return withAnswer(app, ({ all }) => all, act);
}

/** An app that has every row, as it then always will. An action that cannot wait asks for this. */
export type LoadedApp = { readonly data: { getState(): PartialData & { all: UserData } } } & App;

export const isLoaded = (app: App): app is LoadedApp => app.data.getState().all !== undefined;

export const whenLoaded = (app: App): Promise<LoadedApp> =>
  withAllData(app, () => app as LoadedApp);

/** Waits for everything to be loaded, without hurrying that ahead of the first screen. */
export async function untilWhole(app: App): Promise<void> {
  while (!isLoaded(app)) await nextChange(app);
}
