export const tables = {
  'table.title': 'Import records',
  // The name of the category that rows without one are filed under.
  'table.fallbackCategory': 'Imported',
  'table.continue': 'Continue',
  'table.rows.one': '1 row',
  'table.rows.other': '{count, number} rows',

  'table.from.sweephand': 'An export from Sweephand',
  'table.from.simpleTimeTracker': 'An export from Simple Time Tracker',
  'table.from.toggl': 'An export from Toggl Track',
  'table.from.clockify': 'An export from Clockify',
  'table.from.aTimeLogger': 'An export from aTimeLogger',
  'table.from.timeTagger': 'An export from TimeTagger',
  // Any other source. This is no plural form.
  'table.from.other': 'A table, with the columns you chose',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'New on the dial',
  'table.zone': 'Time zone',
  'table.zone.detail': 'The file names none, so times are read in this device’s: {zone}',

  'table.leftOut': 'Left out',
  'table.leftOut.badStart': 'No readable start',
  'table.leftOut.badEnd': 'No readable end',
  'table.leftOut.backwards': 'Ends before it starts',
  'table.leftOut.ancient': 'Before the year 2000',
  'table.leftOut.future': 'In the future',
  'table.leftOut.tooShort': 'Under 3 minutes',
  'table.leftOut.repeated': 'Repeats an earlier row',
  'table.leftOut.deleted': 'Deleted after an earlier import',
  'table.leftOut.alreadyHere': 'Already here',

  'table.kept': 'Added, but worth a look',
  'table.kept.longName': 'Category shortened to {nameLength, number} characters',
  'table.kept.longNote': 'Note shortened to {noteLength, number} characters',
  'table.kept.noCategory': 'No category, so filed under “{name}”',
  'table.kept.badPlan': 'No readable plan, so added as not planned',
  'table.kept.otherDuration': 'The duration differs, so start and end are used',
  'table.kept.clockChange': 'The clocks changed, so it may be an hour out',
  'table.kept.mayLackPm': 'Ends the next day, but the afternoon may be meant',
  'table.kept.overADay': 'Longer than a day',
  'table.kept.overlap': 'Overlaps another record',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': 'Which date is {text}?',
  'table.dateOrder.hint': 'It is on line {line}. Your answer goes for every date in the file.',
  'table.dateOrder.chosen': 'Dates',
  'table.dateOrder.yearFirst': 'The year comes first',
  'table.dateOrder.dayFirst': 'The day comes first',
  'table.dateOrder.monthFirst': 'The month comes first',

  'table.person.question': 'Whose rows are yours?',
  'table.person.hint': 'This file has several people’s time.',
  'table.person.unnamed': 'No name',
  'table.person.chosen': 'Whose rows',
  'table.person.more': 'If you aren’t listed, export only your own time and choose that file.',

  'table.columns.question': 'Which column holds what?',
  'table.columns.hint': 'Sweephand doesn’t know this table, so check its guesses.',
  'table.columns.start': 'Start',
  'table.columns.end': 'End',
  'table.columns.startDate': 'Date',
  'table.columns.endDate': 'End date',
  'table.columns.category': 'Category',
  'table.columns.note': 'Note',
  'table.columns.none': 'None',
  'table.columns.unnamed': 'Column {number, number}',
  'table.columns.example': 'For example: {example}',
  'table.columns.again': 'Choose other columns',
  'table.columns.missing': 'Choose a column.',

  'table.problem.notATable':
    'This file isn’t a table or a Sweephand backup. Export your records as CSV, and choose that.',
  'table.problem.noRows': 'This file has no rows. Export it again, for a range that has records.',
  'table.problem.noStarts':
    'This table has no start times such as 09:30, and a record needs a start and an end. Export a detailed report that has both, or add them in a spreadsheet.',
  'table.problem.noEnds':
    'This table has no end times such as 17:30, and a record needs a start and an end. Export a detailed report that has both, or add them in a spreadsheet.',
  'table.problem.noDates':
    'This table has times, but no dates that Sweephand can read. In a spreadsheet, give each row a date such as 2027-01-31.',
  'table.problem.badStarts':
    'No start in this table can be read: line {line} has “{text}”. In a spreadsheet, write dates as 2027-01-31 and times as 09:30.',
  'table.problem.openQuote':
    'A quotation mark on line {line} is never closed. Close or remove it, and choose the file again.',
  'table.problem.tooManyRows':
    'This table has over {rows, number} rows. Export a shorter range, and import one at a time.',
  'table.problem.tooManyCategories':
    'This table would add over {categories, number} categories. Check which column holds the category, or import a shorter range.',
} as const;
