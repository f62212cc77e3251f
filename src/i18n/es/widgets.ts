export const widgets = {
  'widgets.idle': 'Sin temporizador. Toca para planificar',
  'widgets.time.planned': 'hasta [la|las]? {time}',
  'widgets.time.over': 'tiempo extra desde [la|las]? {time}',
  'widgets.channel': 'Temporizador en curso',
  'widgets.channel.about':
    'Muestra la actividad y su fin previsto mientras hay un temporizador en marcha.',
};
