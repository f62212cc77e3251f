export const insights = {
  'insights.usually': '{name}\u00a0: souvent {likely, length}, pas {planned, length}',
  'insights.runsInto': 'Déborde de {duration, length} sur {name}',
  'insights.runsThrough': 'Ne laisse pas de temps pour {name}',
  'insights.ranInto': 'Cela a débordé de {duration, length} sur {name}',
  'insights.startLate': 'Rattraper',
  'insights.startedLate': '{name} a commencé avec {duration, length} de retard',
  'insights.shift.question': 'Décaler le reste de la journée de {duration, length}\u00a0?',
  'insights.shift.accept': 'Décaler',
  'insights.shift.decline': 'Ne rien changer',
  'insights.shift.done': 'Reste de la journée décalé de {duration, length}',
};
