export const files = {
  'files.title': 'Import and export',
  // Items of one list: "120 records, 3 categories, settings".
  'files.records.one': '1 record',
  'files.records.other': '{count, number} records',
  'files.planItems.one': '1 plan item',
  'files.planItems.other': '{count, number} plan items',
  'files.categories.one': '1 category',
  'files.categories.other': '{count, number} categories',
  'files.timers': 'a running timer',
  'files.settings': 'settings',

  'export.share': 'Share as CSV',
  'export.nothingStarts': 'No record starts in this range.',
  'export.failed': 'Sharing didn’t open.',
  'export.notWritten': 'The file couldn’t be made. Free some storage.',
  'export.progress': 'Making the file: {percent, number}%',
  'export.group': 'Export',
  'export.about': 'A CSV file, with each record’s category, actual and planned times, and note.',
  'export.range': 'Range',
  'export.range.month': 'Month',
  'export.range.year': 'Year',
  'export.range.all': 'All',
  'export.range.custom': 'Dates',
  'export.first': 'First day',
  'export.first.chosen': 'From {date}',
  'export.last': 'Last day',
  'export.last.chosen': 'To {date}',

  'backup.group': 'Backup',
  'backup.about':
    'One file with every category, record, plan item and setting. Your sync key is never in it.',
  'backup.action': 'Back up everything',
  'backup.tooLarge': 'This is too much for one backup. Use sync, or export a year at a time.',
  'backup.never': 'No backup made on this device yet',
  'backup.last.today': 'Last made today at {time}',
  'backup.last': 'Last made on {date}',

  'import.group': 'Import',
  'import.about':
    'A Sweephand backup, or a CSV file from another tracker. You see what it adds first.',
  'import.choose': 'Choose a file',
  'import.firstLaunch': 'Import a file',
  'import.action': 'Import',
  'import.reading': 'Reading the file',
  'import.importing': 'Importing',
  'import.undoing': 'Undoing the import',
  'import.unchanged': 'Nothing changes until you tap Import.',
  'import.willAdd': 'Will add',
  'import.nothing': 'Nothing',
  'import.lines.one': 'Line {lines}',
  'import.lines.other': 'Lines {lines}',
  'import.linesAndMore.one': 'Lines {lines} and 1 more',
  'import.linesAndMore.other': 'Lines {lines} and {count, number} more',
  'import.done': 'Imported',
  'import.done.records.one': 'Imported 1 record',
  'import.done.records.other': 'Imported {count, number} records',
  'import.done.hint': 'You can undo this here until Sweephand closes.',
  'import.undo': 'Undo the import',
  'import.undone': 'The import is undone.',
  'import.undone.partly':
    'The import is undone, except what has since been changed, used or brought by sync.',

  'import.problem.tooLarge':
    'This file is over {megabytes, number} MB. Export a shorter range, and import one at a time.',
  'import.problem.unreadable':
    'This file didn’t open. If it is in a cloud drive, download it and choose it again.',
  'import.problem.notText':
    'This file isn’t UTF-8 text. Open it in a spreadsheet, save it as “CSV UTF-8”, and choose that.',

  'restore.title': 'Restore a backup',
  'restore.made': 'Made on {date} at {time}',
  'restore.empty': 'It is empty',
  // Headings, each over such a list as "120 records, 3 categories".
  'restore.updated': 'Will take later changes to',
  'restore.alreadyHere': 'Already here',
  'restore.damaged': 'Left out as damaged',
  'restore.missing': 'The file is cut short',
  'restore.missing.detail.one': '1 item is missing. If you have another copy, import that too.',
  'restore.missing.detail.other':
    '{count, number} items are missing. If you have another copy, import that too.',
  'restore.unknown': 'Kept, but not shown',
  'restore.unknown.detail.one': '1 item that this version can’t read. An update may show it.',
  'restore.unknown.detail.other':
    '{count, number} items that this version can’t read. An update may show them.',
  'restore.deleted': 'Deleted since the backup',
  'restore.deleted.leave': 'Leave deleted',
  'restore.deleted.bringBack': 'Bring back',
  'restore.problem.newerBackup':
    'A newer version of Sweephand made this backup. Update the app, then choose it again.',
  'restore.problem.damagedBackup':
    'The first line of this backup is damaged. Choose another copy of it.',
  'restore.problem.tooManyRows':
    'This backup has over {rows, number} rows. Use sync to bring that much to another device.',
} as const;
