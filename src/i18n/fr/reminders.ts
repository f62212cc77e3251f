export const reminders = {
  'reminders.remindAtEnd':
    'Le temps est écoulé. Vous aviez prévu {duration, length}, et le minuteur continue.',
  'reminders.remindBefore5': 'Plus que 5 minutes. Vous aviez prévu {duration, length}.',
  'reminders.remindOver30':
    'Toujours en cours\u00a0? La durée prévue ({duration, length}) est dépassée de 30 minutes.',
  'reminders.itemStarts': 'Vous avez prévu {duration, length} à partir de maintenant.',
  'reminders.itemWaits':
    'Quand vous voulez\u00a0: ce créneau de {duration, length} devait commencer il y a 10 minutes.',
  'reminders.itemGone': 'Ce n’est plus prévu pour maintenant',
  'reminders.itemBegun': 'Vous avez déjà commencé ce créneau',
  'reminders.channel': 'Rappels\u00a0: {sound}',

  'sound.chime': 'Carillon',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Bol chantant',
  'sound.harp': 'Harpe',
  'sound.pulse': 'Pulsation',
  'sound.silent': 'Silence',
  'sound.chime.detail': 'Deux notes claires descendantes',
  'sound.marimba.detail': 'Un bref rebond sur le bois',
  'sound.bowl.detail': 'Un coup doux qui résonne',
  'sound.harp.detail': 'Une montée de cordes',
  'sound.pulse.detail': 'Deux paires de bips discrets',
  'sound.silent.detail': 'Une notification sans son',
};
