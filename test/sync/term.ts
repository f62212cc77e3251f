import { fromIso } from '@/core/time';
import { draftOf, type PlanDraft } from '@/domain/plan/planItem';
import type { SeriesItem } from '@/domain/plan/seriesIndex';
import { savePlanItem } from '@/state/actions/planActions';
import { carryOnSeries, changeSeries, startSeries } from '@/state/actions/seriesActions';
import { at } from '../rows';
import type { TestDevice } from '../testDevice';
import { pairApart, study } from './apart';
import type { createHousehold } from './household';

export const lecture = { categoryId: study.id, start: at('2027-01-11T09:00Z'), durationMin: 90 };
export const TERM = { weekdays: [0, 2], until: '2027-04-18' };
export const AT_NINE = ['Mon 09:00', 'Wed 09:00'];

type Edit = Partial<PlanDraft> & { later?: number };

export const planOn = (device: TestDevice) => device.data().plan.all;

export const monday = (device: TestDevice, week: number) =>
  planOn(device)[2 * (week - 1)] as SeriesItem;

const edited = (item: SeriesItem, { later = 0, ...fields }: Edit) => ({
  ...draftOf(item),
  start: fromIso(item.start) + later,
  ...fields,
});

export const changeOne = ({ app }: TestDevice, item: SeriesItem, edit: Edit) =>
  savePlanItem(app, edited(item, edit), item);

export const changeWithFollowing = ({ app }: TestDevice, item: SeriesItem, edit: Edit) =>
  changeSeries(app, edited(item, edit), { id: item.id });

export const changeFrom = (device: TestDevice, week: number, edit: Edit) =>
  changeWithFollowing(device, monday(device, week), edit);

export const carryOn = (device: TestDevice) =>
  carryOnSeries(device.app, planOn(device).at(-1) as SeriesItem);

/** Two devices, apart, that have 14 weeks of lectures. B's clock is four minutes on. */
export async function sharedTerm(home: ReturnType<typeof createHousehold>, firstBack: 'A' | 'B') {
  const pair = await pairApart(home, [], firstBack);
  startSeries(pair.a.app, lecture, TERM);
  await pair.meet();
  pair.a.setTime('10:01');
  pair.b.setTime('10:05');
  return pair;
}
