export const insights = {
  // Each of these three has one line. A long name is cut, so in the last two it comes last.
  'insights.usually': 'Your {planned, length} of {name} usually takes {likely, length}',
  'insights.runsInto': 'Runs {duration, length} into {name}',
  'insights.runsThrough': 'Leaves no time for {name}',
  'insights.ranInto': 'That ran {duration, length} into {name}',
  'insights.startLate': 'Start late',
  'insights.startedLate': '{name} began {duration, length} late',
  'insights.shift.question': 'Move the rest of today {duration, length} later?',
  'insights.shift.accept': 'Move later',
  'insights.shift.decline': 'Keep the plan',
  'insights.shift.done': 'Moved the rest of today {duration, length} later',
} as const;
