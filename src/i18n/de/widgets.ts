export const widgets = {
  'widgets.idle': 'Kein Timer – zum Planen tippen',
  'widgets.time.planned': 'bis {time}',
  'widgets.time.over': 'überzogen seit {time}',
  'widgets.channel': 'Laufender Timer',
  'widgets.channel.about': 'Zeigt die Aktivität und ihr geplantes Ende, solange ein Timer läuft.',
};
