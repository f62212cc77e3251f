export const insights = {
  'insights.usually': 'Your {planned} of {name} usually takes {likely}',
  'insights.runsInto': 'Runs {duration} into {name}',
  'insights.ranInto': 'That ran {duration} into {name}',
  'insights.shift.question': 'Move the rest of today {duration} later?',
  'insights.shift.accept': 'Move later',
  'insights.shift.decline': 'Keep the plan',
  'insights.shift.done': 'Moved the rest of today {duration} later',
} as const;
