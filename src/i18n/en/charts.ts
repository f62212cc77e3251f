export const charts = {
  'chart.hideList': 'Hide list',
  'chart.moreCategories': 'More categories',

  'rangeSheet.oneDate': 'Go to a date',
  'rangeSheet.twoDates': 'Between two dates',
  'rangeSheet.toOneDate': 'One date',
  'rangeSheet.toTwoDates': 'Two dates',
  'rangeSheet.all': 'All',
  'rangeSheet.pickOne': 'Pick a day, or a longer range below.',
  'rangeSheet.pickFirst': 'Pick the first day.',
  'rangeSheet.pickLast': 'From {date}. Pick the last day.',

  'dayChart.title': 'Hour by hour',
  'dayChart.list': 'List the day',
  'dayChart.lane.planned': 'Plan',
  'dayChart.lane.lived': 'Actual',
  'dayChart.inPlan': '{duration, length} in your week plan',
  'dayChart.noPlan': 'Nothing in your week plan',
  'dayChart.hint': 'Tap a block for its times.',
  'dayChart.summary':
    'The day hour by hour. {planned, length} in your week plan, and {actual, length} recorded.',

  'trend.title.day': 'Day by day',
  'trend.title.month': 'Month by month',
  'trend.title.year': 'Year by year',
  'trend.list.day': 'List the days',
  'trend.list.month': 'List the months',
  'trend.list.year': 'List the years',
  'trend.summary.day':
    'Day by day, {total, length} in all. The fullest day: {when}, {most, length}.',
  'trend.summary.month':
    'Month by month, {total, length} in all. The fullest month: {when}, {most, length}.',
  'trend.summary.year':
    'Year by year, {total, length} in all. The fullest year: {when}, {most, length}.',
  'trend.average': '{duration, length} a day on average',
  'trend.hint': 'Tap a bar to see it, and again to open it.',
  'trend.target': 'Target',
  'trend.more.one': '1 more',
  'trend.more.other': '{count, number} more',

  'when.title': 'When',
  'when.list': 'List the weekdays',
  'when.peak': 'Most from {start} to {end}',
  'when.summary': 'When in the week it happens. Most on {weekday}, from {start} to {end}.',

  'leftOut.open': 'Leave out…',
  'leftOut.title': 'Show in Statistics',
  'leftOut.hint': 'Switch a category off to leave it out. Its records stay.',
  'leftOut.done': 'Done',
  'leftOut.change': 'Change',
  'leftOut.named': '{name} is left out',
  'leftOut.counted.one': '1 category is left out',
  'leftOut.counted.other': '{count, number} categories are left out',
} as const;
