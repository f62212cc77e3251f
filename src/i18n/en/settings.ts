export const settings = {
  'settings.general': 'General',
  'settings.reminders': 'Reminders',
  'settings.data': 'Your data',

  'settings.appearance': 'Appearance',
  'appearance.light': 'Light',
  'appearance.dark': 'Dark',
  'appearance.system': 'System',
  'appearance.hint': 'System turns light or dark with your device.',

  'settings.language': 'Language',
  'settings.language.system': 'System',
  'settings.language.hint':
    'This choice is for this device only. Dates and numbers follow the device’s region.',

  'settings.firstWeekday': 'Week starts on',
  'settings.firstWeekday.hint':
    'For the week plan and statistics, on all your devices. Nothing that you planned or recorded moves.',

  'settings.categories.none': 'None on the dial',
  'settings.categories.onDial.one': '1 on the dial',
  'settings.categories.onDial.other': '{count, number} on the dial',
  // Follows one of the three above.
  'settings.categories.more.one': '{onDial}, 1 more',
  'settings.categories.more.other': '{onDial}, {count, number} more',

  'settings.sound': 'Sound',
  'settings.sound.hint':
    'Tap a sound to hear it. Reminders ring at the volume of your notifications, and silent mode mutes them.',

  'settings.remindAtEnd': 'At the planned end',
  'settings.remindAtEnd.detail': 'When your time is up',
  'settings.remindBefore5': '5 minutes before',
  'settings.remindBefore5.detail': 'Time to wrap up',
  'settings.remindOver30': '30 minutes over',
  'settings.remindOver30.detail': 'In case you forgot to stop',
  'settings.remindOfPlan': 'When a plan item starts',
  'settings.remindOfPlan.detail': 'And 10 minutes later, if not begun',
  'settings.nextAt': 'Next at {time}',

  'permission.blocked': 'Notifications are off, so reminders sound only while Sweephand is open.',
  'permission.blockedAndSilent':
    'Notifications are off and the sound is Silent, so nothing will remind you.',
  'permission.muted':
    'Notification sounds are off, so reminders sound only while Sweephand is open.',
  'permission.forPlan': 'To be reminded of your plan, allow notifications.',
  'permission.allow': 'Allow notifications',
  'permission.open': 'Open system settings',

  'settings.export': 'Import and export',
  'settings.export.detail': 'Backups and CSV files',
  'settings.privacy': 'Privacy',
  'settings.privacy.detail': 'What is stored, and where',

  'privacy.intro': 'Sweephand has no account, adverts, analytics or tracking.',
  'privacy.device.title': 'On this device',
  'privacy.device.text':
    'Your categories, records, notes, plans and settings are stored here. So is the name of a deleted category, in case another device has records of it. Your phone’s own backup includes them, if you use it. Deleting the app removes them from the device.',
  'privacy.sync.title': 'Only if you turn on sync',
  'privacy.sync.text':
    'Until then, the app sends nothing. With sync on, the same data goes to the server named under Sync, and anyone who has your key can read and change it. You can erase the server’s copy there.',
  'privacy.server.title': 'What a sync server sees',
  'privacy.server.text':
    'It stores your data encrypted and does not keep your key. It does get the key with each request, so this is not end-to-end encryption. It also sees your network address and when you make changes.',
  'privacy.outside.title': 'Outside the app',
  'privacy.outside.text':
    'Reminders and widgets are made on the device. They show a category, its times and a plan item’s label, also on the Lock Screen, and never a note. An export or backup includes notes, is not encrypted, and goes only where you send it. It never holds your sync key. A file that you import is read on the device.',
} as const;
