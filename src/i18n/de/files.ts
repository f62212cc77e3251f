export const files = {
  'files.title': 'Import und Export',
  'files.records.one': '1 Eintrag',
  'files.records.other': '{count, number} Einträge',
  'files.planItems.one': '1 Termin',
  'files.planItems.other': '{count, number} Termine',
  'files.categories.one': '1 Kategorie',
  'files.categories.other': '{count, number} Kategorien',
  'files.timers': 'ein laufender Timer',
  'files.settings': 'Einstellungen',

  'export.share': 'Als CSV teilen',
  'export.nothingStarts': 'In diesem Zeitraum beginnt kein Eintrag.',
  'export.failed': 'Das Teilen-Menü ließ sich nicht öffnen.',
  'export.notWritten': 'Die Datei ließ sich nicht erstellen. Gib Speicher frei.',
  'export.progress': 'Datei wird erstellt: {percent, number}\u00a0%',
  'export.group': 'Export',
  'export.about':
    'Eine CSV-Datei mit Kategorie, tatsächlichen und geplanten Zeiten und Notiz jedes Eintrags.',
  'export.range': 'Zeitraum',
  'export.range.month': 'Monat',
  'export.range.year': 'Jahr',
  'export.range.all': 'Alles',
  'export.range.custom': 'Von–bis',
  'export.first': 'Erster Tag',
  'export.first.chosen': 'Ab {date}',
  'export.last': 'Letzter Tag',
  'export.last.chosen': 'Bis {date}',

  'backup.group': 'Backup',
  'backup.about':
    'Eine Datei mit allen Kategorien, Einträgen, Terminen und Einstellungen. Dein Sync-Schlüssel ist nie enthalten.',
  'backup.action': 'Backup erstellen',
  'backup.tooLarge':
    'Das ist zu viel für ein Backup. Nutze Sync oder exportiere jedes Jahr einzeln.',
  'backup.never': 'Auf diesem Gerät noch kein Backup erstellt',
  'backup.last.today': 'Zuletzt heute um {time}',
  'backup.last': 'Zuletzt am {date}',

  'import.group': 'Import',
  'import.about':
    'Ein Sweephand-Backup oder eine CSV-Datei aus einer anderen App. Du siehst vorher, was hinzukommt.',
  'import.choose': 'Datei wählen',
  'import.firstLaunch': 'Datei importieren',
  'import.action': 'Importieren',
  'import.reading': 'Datei wird gelesen',
  'import.importing': 'Wird importiert',
  'import.undoing': 'Import wird rückgängig gemacht',
  'import.unchanged': 'Nichts ändert sich, bis du auf „Importieren“ tippst.',
  'import.willAdd': 'Kommt hinzu',
  'import.nothing': 'Nichts',
  'import.lines.one': 'Zeile {lines}',
  'import.lines.other': 'Zeilen {lines}',
  'import.linesAndMore.one': 'Zeilen {lines} und 1 weitere',
  'import.linesAndMore.other': 'Zeilen {lines} und {count, number} weitere',
  'import.done': 'Importiert',
  'import.done.records.one': '1 Eintrag importiert',
  'import.done.records.other': '{count, number} Einträge importiert',
  'import.done.hint': 'Du kannst das hier rückgängig machen, bis Sweephand beendet wird.',
  'import.undo': 'Rückgängig machen',
  'import.undone': 'Der Import wurde rückgängig gemacht.',
  'import.undone.partly':
    'Der Import wurde rückgängig gemacht, bis auf seither Geändertes, Verwendetes oder per Sync Empfangenes.',

  'import.problem.tooLarge':
    'Diese Datei ist größer als {megabytes, number} MB. Exportiere kürzere Zeiträume und importiere sie einzeln.',
  'import.problem.unreadable':
    'Diese Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, lade sie herunter und wähle sie erneut.',
  'import.problem.notText':
    'Diese Datei ist kein UTF-8-Text. Öffne sie in einer Tabellen-App, speichere sie als „CSV UTF-8“ und wähle diese Datei.',

  'restore.title': 'Backup einspielen',
  'restore.made': 'Erstellt am {date} um {time}',
  'restore.empty': 'Es ist leer',
  'restore.updated': 'Wird aktualisiert',
  'restore.alreadyHere': 'Schon vorhanden',
  'restore.damaged': 'Beschädigt und ausgelassen',
  'restore.missing': 'Die Datei ist unvollständig',
  'restore.missing.detail.one':
    '1 Element fehlt. Wenn du eine weitere Kopie hast, importiere auch diese.',
  'restore.missing.detail.other':
    '{count, number} Elemente fehlen. Wenn du eine weitere Kopie hast, importiere auch diese.',
  'restore.unknown': 'Behalten, aber nicht angezeigt',
  'restore.unknown.detail.one':
    '1 Element, das diese Version nicht lesen kann. Ein Update zeigt es vielleicht an.',
  'restore.unknown.detail.other':
    '{count, number} Elemente, die diese Version nicht lesen kann. Ein Update zeigt sie vielleicht an.',
  'restore.deleted': 'Seit dem Backup gelöscht',
  'restore.deleted.leave': 'Gelöscht lassen',
  'restore.deleted.bringBack': 'Zurückholen',
  'restore.problem.newerBackup':
    'Dieses Backup stammt aus einer neueren Version von Sweephand. Aktualisiere die App und wähle es erneut.',
  'restore.problem.damagedBackup':
    'Die erste Zeile dieses Backups ist beschädigt. Wähle eine andere Kopie.',
  'restore.problem.tooManyRows':
    'Dieses Backup hat über {rows, number} Zeilen. Übertrage so viele Daten per Sync auf ein anderes Gerät.',
};
