export const reminders = {
  'reminders.remindAtEnd':
    'Se acabó el tiempo. Habías previsto {duration, length}, y el temporizador sigue en marcha.',
  'reminders.remindBefore5': 'Quedan 5 minutos. Habías previsto {duration, length}.',
  'reminders.remindOver30':
    '¿Sigues con esto? Habías previsto {duration, length} y llevas 30 minutos más.',
  'reminders.itemStarts': 'Tienes previsto dedicarle {duration, length} desde ahora.',
  'reminders.itemWaits':
    'Cuando quieras: esta actividad de {duration, length} estaba prevista para hace 10 minutos.',
  'reminders.itemGone': 'Eso ya no está previsto para ahora',
  'reminders.itemBegun': 'Ya iniciaste esa actividad',
  'reminders.channel': 'Recordatorios: {sound}',

  'sound.chime': 'Campanilla',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Cuenco',
  'sound.harp': 'Arpa',
  'sound.pulse': 'Pulso',
  'sound.silent': 'Silencio',
  'sound.chime.detail': 'Dos notas claras y descendentes',
  'sound.marimba.detail': 'Un rebote rápido sobre madera',
  'sound.bowl.detail': 'Un toque suave que resuena',
  'sound.harp.detail': 'Una escala ascendente de cuerdas',
  'sound.pulse.detail': 'Dos pares de pitidos suaves',
  'sound.silent.detail': 'Una notificación sin sonido',
};
