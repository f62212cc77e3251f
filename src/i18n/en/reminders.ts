export const reminders = {
  'reminders.remindAtEnd':
    'Time’s up. You planned {duration, length}, and the timer keeps running.',
  'reminders.remindBefore5': '5 minutes left of the {duration, length} you planned.',
  'reminders.remindOver30':
    'Still going? That’s 30 minutes past the {duration, length} you planned.',
  'reminders.itemStarts': 'You planned {duration, length} from now.',
  'reminders.itemWaits': 'Ready when you are: {duration, length}, planned for 10 minutes ago.',
  'reminders.itemGone': 'That is no longer planned for now',
  'reminders.itemBegun': 'You have begun that one already',
  'reminders.channel': 'Reminders: {sound}',

  'sound.chime': 'Chime',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Bowl',
  'sound.harp': 'Harp',
  'sound.pulse': 'Pulse',
  'sound.silent': 'Silent',
  'sound.chime.detail': 'Two clear, falling notes',
  'sound.marimba.detail': 'A quick bounce on wood',
  'sound.bowl.detail': 'One soft strike that lingers',
  'sound.harp.detail': 'A rising run of strings',
  'sound.pulse.detail': 'Two pairs of gentle beeps',
  'sound.silent.detail': 'A notification with no sound',
} as const;
