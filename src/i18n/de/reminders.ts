export const reminders = {
  'reminders.remindAtEnd':
    'Die Zeit ist um. Du hattest {duration, length} geplant, der Timer läuft weiter.',
  'reminders.remindBefore5': 'Noch 5 Minuten. Du hattest {duration, length} geplant.',
  'reminders.remindOver30':
    'Noch dabei? Du hattest {duration, length} geplant und liegst 30 Minuten darüber.',
  'reminders.itemStarts': 'Du hast ab jetzt {duration, length} geplant.',
  'reminders.itemWaits':
    'Starte, wenn du so weit bist: {duration, length}, geplanter Beginn vor 10 Minuten.',
  'reminders.itemGone': 'Das ist nicht mehr für jetzt geplant',
  'reminders.itemBegun': 'Damit hast du schon begonnen',
  'reminders.channel': 'Erinnerungen: {sound}',

  'sound.chime': 'Glocke',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Klangschale',
  'sound.harp': 'Harfe',
  'sound.pulse': 'Puls',
  'sound.silent': 'Lautlos',
  'sound.chime.detail': 'Zwei klare, fallende Töne',
  'sound.marimba.detail': 'Ein kurzes Hüpfen auf Holz',
  'sound.bowl.detail': 'Ein sanfter Schlag, der nachklingt',
  'sound.harp.detail': 'Ein aufsteigender Saitenlauf',
  'sound.pulse.detail': 'Zweimal zwei sanfte Pieptöne',
  'sound.silent.detail': 'Eine Mitteilung ohne Ton',
};
