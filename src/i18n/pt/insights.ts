export const insights = {
  'insights.usually': '{name}: {planned, length} costuma dar {likely, length}',
  'insights.runsInto': 'Toma {duration, length} de {name}',
  'insights.runsThrough': 'Não deixa tempo para {name}',
  'insights.ranInto': 'Isso tomou {duration, length} de {name}',
  'insights.startLate': 'Iniciar agora',
  'insights.startedLate': '{name} começou com {duration, length} de atraso',
  'insights.shift.question': 'Adiar o resto do dia em {duration, length}?',
  'insights.shift.accept': 'Adiar',
  'insights.shift.decline': 'Manter o plano',
  'insights.shift.done': 'O resto do dia foi adiado em {duration, length}',
};
