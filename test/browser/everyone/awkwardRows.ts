import { aCategory, aPlanItem, aRecord, aRunningSession, iso, nextId } from '../../rows';

export const long = aCategory('Wohnungsbaugenossenschaftswahl', 1);
const emoji = aCategory('👩🏽‍💻 Side project 🎸🎧📚 at night', 2);
const cjk = aCategory('日本語能力試験の勉強と漢字の書き取り練習および読解問題の復習', 3);
const rightToLeft = aCategory('مراجعة دروس اللغة العربية معًا', 4);
const archived = aCategory('An old job with a lengthy name', 5, {
  isActiveInSlot: false,
  archived: true,
});
const categories = [long, emoji, cjk, rightToLeft, archived];
const note = 'Second draft, and all of its footnotes. '.repeat(5).trim();
const label = 'Differentialgleichungen, Übungsgruppe im großen Hörsaal 0.12';

/** What the user wrote, which alone may be cut short with an ellipsis. */
export const USER_TEXTS = [...categories.map(({ name }) => name), note, label];

export const record = aRecord(emoji, '07:00', '08:05', {
  plannedEnd: iso('08:15'),
  firstPlannedEnd: iso('07:30'),
  note,
});

/** Enough for every card and mark to show at 10:00, under names that are hard to lay out. */
export const rows = [
  ...categories,
  ...[1, 2, 3, 4, 5].map((day) =>
    aRecord(long, `2027-01-0${day}T09:00Z`, `2027-01-0${day}T11:20Z`, {
      plannedEnd: iso(`2027-01-0${day}T10:00Z`),
    }),
  ),
  aRecord(cjk, '2027-01-06T23:30Z', '00:30', { unplanned: true }),
  record,
  aRecord(rightToLeft, '08:00', '08:40'),
  aPlanItem(long, '2027-01-04T09:00Z', 60),
  ...[long, emoji, cjk, rightToLeft].map((each) => aPlanItem(each, '2027-01-05T10:00Z', 60)),
  aPlanItem(rightToLeft, '10:10', 75),
  aPlanItem(cjk, '15:00', 90),
  aPlanItem(emoji, '2027-01-08T11:00Z', 5),
];

export const withTimer = (start: string, plannedEnd: string) => [
  ...rows,
  aRunningSession(long, start, plannedEnd),
];

const seriesId = nextId();

/** Weekly targets, and a daily series that runs long and is about to end. */
export const withSeries = [
  ...rows.flatMap((row) => {
    if (row.kind === 'planItem') return [];
    return row.kind === 'category'
      ? { ...row, weeklyTarget: { bound: 'atLeast', minutes: 750 } }
      : row;
  }),
  ...['03', '04', '05', '06', '08', '09'].map((date) =>
    aPlanItem(long, `2027-01-${date}T09:00Z`, 60, {
      label,
      series: { id: seriesId, day: `2027-01-${date}`, weekdays: [0, 1, 2, 4, 5, 6] },
    }),
  ),
];

/** A second series, which ends with that one. */
export const withTwoSeries = [
  ...withSeries,
  aPlanItem(long, '2027-01-10T18:00Z', 60, {
    series: { id: nextId(), day: '2027-01-10', weekdays: [6] },
  }),
];
