export const common = {
  'common.appName': 'Sweephand',
  'common.save': 'Save',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.back': 'Back',
  'common.delete': 'Delete',
  'common.undo': 'Undo',
  'common.notUndone': 'What has changed since was not undone',
  'common.notNow': 'Not now',
  'common.gotIt': 'Got it',
  'common.dismiss': 'Dismiss',
  'common.loading': 'Loading',
  'common.tryAgain': 'Try again',
  'common.today': 'Today',
  'common.yesterday': 'Yesterday',
  'common.category': 'Category',
  'common.unknownCategory': 'Unknown category',
  'common.categories': 'Categories',
  'common.settings': 'Settings',
  // A pause between facts that a screen reader says.
  'common.comma': ', ',
  // Between things of one kind, as in "Work, Study, Rest".
  'common.listSeparator': ', ',
  // A name and its figure, as in "Planned 45 m".
  'common.labelled': '{label, phrase} {value, phrase}',
  'common.slot': 'Colour {slot, number}',
  'common.records.one': '1 record',
  'common.records.other': '{count, number} records',
  'common.percent': '{percent, number}%',

  'tabs.dial': 'Dial',
  'tabs.history': 'History',
  'tabs.plan': 'Plan',
  'tabs.statistics': 'Statistics',

  'duration.hours': '{hours, number} h',
  'duration.minutes': '{minutes, number} m',
  'duration.both': '{hours, number} h {minutes, number} m',
  'duration.spokenBoth': '{hours} {minutes}',
  'duration.spokenHours.one': '1 hour',
  'duration.spokenHours.other': '{count, number} hours',
  'duration.spokenMinutes.one': '1 minute',
  'duration.spokenMinutes.other': '{count, number} minutes',
  // What people may type, with | between the words. Case, spaces and a final full stop are ignored.
  'duration.typed.hours': 'h|hr|hrs|hour|hours',
  'duration.typed.minutes': 'm|min|mins|minute|minutes',
  'duration.typed.and': 'and',
  'duration.typed.half': 'half|a half|half an',
  // A ten and a unit add up, so "forty-five" needs no entry.
  'duration.typed.numbers':
    'one=1|two=2|three=3|four=4|five=5|six=6|seven=7|eight=8|nine=9|ten=10|eleven=11|twelve=12|fifteen=15|twenty=20|thirty=30|forty=40|fifty=50|sixty=60|ninety=90',
  // Each is read as the signs after it: h for hours, m for minutes, & for "and", and ½.
  'duration.typed.phrases':
    'an hour=1h|a quarter=15m|quarter of an hour=15m|a quarter of an hour=15m|three quarters of an hour=45m',
  // Counted by the length's first number, as in Spanish "falta 1 h 5 min" and "faltan 5 min".
  'countdown.left.one': '{duration, length} left',
  'countdown.left.other': '{duration, length} left',
  'countdown.over': '+{duration, length} over',
  'countdown.due': 'Time’s up',

  'time.am': '{time} AM',
  'time.pm': '{time} PM',
  // The hour of midnight and of noon. To a Japanese reader, "午前12:05" is just after noon.
  'time.twelve.am': '12',
  'time.twelve.pm': '12',
  // A whole hour on a chart's axis.
  'time.hour.am': '{hour, number} AM',
  'time.hour.pm': '{hour, number} PM',
  // These three also fill the {time} of the timer's start and end, `settings.nextAt` and
  // `sync.lastSynced`, so those must read well with a day in them.
  'time.tomorrow': '{time} tomorrow',
  'time.yesterday': '{time} yesterday',
  'time.onDay': '{day} {time}',
  'time.range': '{start}–{end}',
  // The number of midnights crossed, as on a timetable.
  'time.overnight': '{times} +{nights, number}',

  // The day's number in "1 January", which French writes as "1er".
  'date.firstOfMonth': '1',
  'date.weekdayAndNumber': '{weekday} {number}',
  'date.range': '{first}–{last}',
  // Takes the place of the day's number in a date: "10 January" becomes "4–10 January".
  'date.rangeOfNumbers': '{first}–{last}',

  'period.previous.day': 'Previous day',
  'period.previous.week': 'Previous week',
  'period.previous.month': 'Previous month',
  'period.previous.year': 'Previous year',
  'period.previous.custom': 'Previous range',
  'period.next.day': 'Next day',
  'period.next.week': 'Next week',
  'period.next.month': 'Next month',
  'period.next.year': 'Next year',
  'period.next.custom': 'Next range',
  'period.choose': '{title}, choose dates',
  'period.all': 'All time',
  'period.backToToday': 'Back to today',

  // Only spoken. The label is a field's name, such as "Start" or "Split at".
  'field.date': '{label} date',
  'field.time': '{label} time',
  'field.pickerFailed': 'The picker didn’t open. Try again.',
  'field.duration': 'Duration',
  'field.presets': 'Usual lengths',
  'field.shorter': '5 minutes shorter',
  'field.longer': '5 minutes longer',
  'field.duration.unreadable': 'Enter a length such as 45 m or 1 h 30 m.',
  'field.duration.ambiguous': 'Which length do you mean?',
  'field.duration.outOfRange': 'Choose a length from 5 minutes to 12 hours.',
  'field.name.empty': 'Give it a name.',
  'field.name.tooLong': 'Keep the name to 30 characters.',
  'field.name.taken': 'You already have a category with this name.',
  'field.name.takenByArchived':
    'An archived category has this name. You can bring it back instead.',

  'unsaved.title': 'Discard your changes?',
  'unsaved.text': 'They have not been saved.',
  'unsaved.discard': 'Discard',
  'unsaved.keep': 'Keep editing',

  'trouble.unreadable.title': 'Your records didn’t open',
  'trouble.unreadable.text': 'The device’s storage could not be read. Nothing has been changed.',
  'trouble.partlyUnreadable.title': 'Some records didn’t open',
  'trouble.partlyUnreadable.text':
    'Part of the device’s storage could not be read. Nothing has been changed.',
  'trouble.skip': 'Go on with the rest',
  'trouble.skip.hint': 'That part is left as it is. If you use sync, it brings those records back.',
  'trouble.newerFormat.title': 'Update Sweephand',
  'trouble.newerFormat.text':
    'Your records were saved by a newer version. They are safe, and will open once you update.',
  'trouble.crash.title': 'Something went wrong',
  'trouble.crash.text': 'Your records and any running timer are safe.',
  'trouble.saving':
    'Your latest changes aren’t saved yet. Free some storage and keep Sweephand open: it keeps trying.',
  'trouble.syncDamage':
    'Sync is off, because its settings on this device were damaged. Your records are safe.',
  'trouble.syncDamage.action': 'Set up sync again',
  'trouble.damage':
    'Some records on this device are damaged and can’t be shown. The rest are fine. If you use sync, it brings them back.',
} as const;
