import { dequal } from 'dequal';
import type { Scene } from '../everyone/scenes';

/** Named scenes that one launch reaches in turn, since each takes the steps of the one before. */
export type Visit = [name: string, scene: Scene][];

const stepsOf = ({ steps = [] }: Scene) => steps;

const leadsTo = (earlier: Scene, later: Scene) =>
  ['path', 'rows', 'time'].every((fact) => dequal(earlier[fact], later[fact])) &&
  stepsOf(earlier).every((step, index) => dequal(step, stepsOf(later)[index]));

export function visitsTo(scenes: Visit): Visit[] {
  const visits: Visit[] = [];
  for (const named of scenes.toSorted(([, a], [, b]) => stepsOf(a).length - stepsOf(b).length)) {
    const visit = visits.findLast((each) => leadsTo(each.at(-1)[1], named[1]));
    if (visit) visit.push(named);
    else visits.push([named]);
  }
  return visits;
}
