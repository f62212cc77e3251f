export const insights = {
  'insights.usually': '{name}: statt {planned, length} meist {likely, length}',
  'insights.runsInto': '{duration, length} weniger für {name}',
  'insights.runsThrough': 'Lässt keine Zeit für {name}',
  'insights.ranInto': 'Dadurch {duration, length} weniger für {name}',
  'insights.startLate': 'Nachholen',
  'insights.startedLate': '{name} begann {duration, length} später',
  'insights.shift.question': 'Rest des Tages {duration, length} später?',
  'insights.shift.accept': 'Verschieben',
  'insights.shift.decline': 'Plan behalten',
  'insights.shift.done': 'Rest des Tages um {duration, length} verschoben',
};
