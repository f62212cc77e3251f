export const insights = {
  'insights.usually': '{name}: {planned, length} suele ser {likely, length}',
  'insights.runsInto': 'Le quita {duration, length} a {name}',
  'insights.runsThrough': 'No deja tiempo para {name}',
  'insights.ranInto': 'Eso le quitó {duration, length} a {name}',
  'insights.startLate': 'Iniciar tarde',
  'insights.startedLate': '{name} empezó {duration, length} tarde',
  'insights.shift.question': '¿Retrasar {duration, length} el resto del día?',
  'insights.shift.accept': 'Retrasar',
  'insights.shift.decline': 'Mantener el plan',
  'insights.shift.done': 'El resto del día se retrasó {duration, length}',
};
