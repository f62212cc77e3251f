export const insights = {
  'insights.usually': 'Aus {planned, length} {name} werden bei dir meist {likely, length}',
  'insights.runsInto': 'Reicht {duration, length} in {name} hinein',
  'insights.runsThrough': 'Lässt keine Zeit für {name}',
  'insights.ranInto': 'Das reichte {duration, length} in {name} hinein',
  'insights.startLate': 'Nachholen',
  'insights.startedLate': '{name} begann {duration, length} später',
  'insights.shift.question': 'Den Rest des Tages um {duration, length} verschieben?',
  'insights.shift.accept': 'Verschieben',
  'insights.shift.decline': 'Plan behalten',
  'insights.shift.done': 'Rest des Tages um {duration, length} verschoben',
};
