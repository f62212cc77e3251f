export const widgets = {
  'widgets.idle': 'Sem timer. Toque para planejar',
  'widgets.time.planned': 'até {time}',
  'widgets.time.over': 'tempo extra desde [a|as]? {time}',
  'widgets.channel': 'Timer em andamento',
  'widgets.channel.about':
    'Mostra a atividade e o fim previsto enquanto um timer está em andamento.',
};
