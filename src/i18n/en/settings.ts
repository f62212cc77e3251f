export const settings = {
  'settings.general': 'General',
  'settings.reminders': 'Reminders',
  'settings.data': 'Your data',

  'settings.appearance': 'Appearance',
  'appearance.light': 'Light',
  'appearance.dark': 'Dark',
  'appearance.system': 'System',
  'appearance.system.detail': 'Light or dark, as your device is',

  'settings.categories.none': 'None on the dial',
  'settings.categories.onDial': '{count} on the dial',
  'settings.categories.more': '{onDial}, {count} more',

  'settings.sound': 'Sound',
  'sound.chime': 'Chime',
  'sound.marimba': 'Marimba',
  'sound.bowl': 'Bowl',
  'sound.harp': 'Harp',
  'sound.pulse': 'Pulse',
  'sound.silent': 'Silent',

  'settings.remindAtEnd': 'At the planned end',
  'settings.remindBefore5': '5 minutes before',

  'settings.export': 'Export',
  'settings.export.detail': 'Your records as CSV',
  'settings.privacy': 'Privacy',
  'settings.privacy.detail': 'What is stored, and where',
} as const;
