export const reminders = {
  'reminders.remindAtEnd':
    'O tempo acabou. Você planejou {duration, length}, e o timer continua contando.',
  'reminders.remindBefore5': 'Faltam 5 minutos. Você planejou {duration, length}.',
  'reminders.remindOver30':
    'Ainda em andamento? Já são 30 minutos além do tempo previsto ({duration, length}).',
  'reminders.itemStarts': 'Você planejou {duration, length} a partir de agora.',
  'reminders.itemWaits':
    'Quando quiser: esta atividade de {duration, length} estava prevista para 10 minutos atrás.',
  'reminders.itemGone': 'Isso não está mais planejado para agora',
  'reminders.itemBegun': 'Você já iniciou essa atividade',
  'reminders.channel': 'Lembretes: {sound}',

  'sound.chime': 'Sino',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Tigela tibetana',
  'sound.harp': 'Harpa',
  'sound.pulse': 'Pulso',
  'sound.silent': 'Silêncio',
  'sound.chime.detail': 'Duas notas claras e descendentes',
  'sound.marimba.detail': 'Um repique rápido na madeira',
  'sound.bowl.detail': 'Um toque suave que ressoa',
  'sound.harp.detail': 'Uma escala ascendente de cordas',
  'sound.pulse.detail': 'Dois pares de bipes suaves',
  'sound.silent.detail': 'Uma notificação sem som',
};
