export const widgets = {
  'widgets.idle': 'Aucun minuteur. Touchez pour planifier',
  'widgets.time.planned': 'fin [à]? {time}',
  'widgets.time.over': 'dépassé depuis {time}',
  'widgets.channel': 'Minuteur en cours',
  'widgets.channel.about': 'Affiche l’activité et sa fin prévue pendant qu’un minuteur tourne.',
};
