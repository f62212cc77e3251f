export const tables = {
  'table.title': 'Einträge importieren',
  'table.fallbackCategory': 'Importiert',
  'table.continue': 'Weiter',
  'table.rows.one': '1 Zeile',
  'table.rows.other': '{count, number} Zeilen',

  'table.from.sweephand': 'Export aus Sweephand',
  'table.from.simpleTimeTracker': 'Export aus Simple Time Tracker',
  'table.from.toggl': 'Export aus Toggl Track',
  'table.from.clockify': 'Export aus Clockify',
  'table.from.aTimeLogger': 'Export aus aTimeLogger',
  'table.from.timeTagger': 'Export aus TimeTagger',
  'table.from.other': 'Tabelle mit den gewählten Spalten',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'Neu auf dem Zifferblatt',
  'table.zone': 'Zeitzone',
  'table.zone.detail': 'Die Datei nennt keine, daher gilt die dieses Geräts: {zone}',

  'table.leftOut': 'Ausgelassen',
  'table.leftOut.badStart': 'Beginn nicht lesbar',
  'table.leftOut.badEnd': 'Ende nicht lesbar',
  'table.leftOut.backwards': 'Endet vor dem Beginn',
  'table.leftOut.ancient': 'Vor dem Jahr 2000',
  'table.leftOut.future': 'In der Zukunft',
  'table.leftOut.tooShort': 'Unter 3 Minuten',
  'table.leftOut.repeated': 'Wiederholt eine frühere Zeile',
  'table.leftOut.deleted': 'Nach einem früheren Import gelöscht',
  'table.leftOut.alreadyHere': 'Schon vorhanden',

  'table.kept': 'Kommt hinzu, bitte prüfen',
  'table.kept.longName': 'Kategorie auf {nameLength, number} Zeichen gekürzt',
  'table.kept.longNote': 'Notiz auf {noteLength, number} Zeichen gekürzt',
  'table.kept.noCategory': 'Ohne Kategorie, daher unter „{name}“',
  'table.kept.badPlan': 'Plan nicht lesbar, daher ungeplant',
  'table.kept.otherDuration': 'Die Dauer weicht ab, daher gelten Beginn und Ende',
  'table.kept.clockChange': 'Wegen der Zeitumstellung eventuell um eine Stunde versetzt',
  'table.kept.mayLackPm': 'Endet am nächsten Tag, gemeint ist vielleicht der Nachmittag',
  'table.kept.overADay': 'Länger als ein Tag',
  'table.kept.overlap': 'Überschneidet sich mit einem Eintrag',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': 'Welches Datum ist {text}?',
  'table.dateOrder.hint':
    'Es steht in Zeile {line}. Deine Antwort gilt für jedes Datum in der Datei.',
  'table.dateOrder.chosen': 'Datumsformat',
  'table.dateOrder.yearFirst': 'Das Jahr steht vorn',
  'table.dateOrder.dayFirst': 'Der Tag steht vorn',
  'table.dateOrder.monthFirst': 'Der Monat steht vorn',

  'table.person.question': 'Welche Zeilen sind deine?',
  'table.person.hint': 'Diese Datei enthält Zeiten mehrerer Personen.',
  'table.person.unnamed': 'Ohne Namen',
  'table.person.chosen': 'Person',
  'table.person.more':
    'Stehst du nicht in der Liste, exportiere nur deine eigenen Zeiten und wähle diese Datei.',

  'table.columns.question': 'Was steht in welcher Spalte?',
  'table.columns.hint': 'Sweephand kennt diese Tabelle nicht. Prüfe die Zuordnung.',
  'table.columns.start': 'Beginn',
  'table.columns.end': 'Ende',
  'table.columns.startDate': 'Datum',
  'table.columns.endDate': 'Enddatum',
  'table.columns.category': 'Kategorie',
  'table.columns.note': 'Notiz',
  'table.columns.none': 'Keine',
  'table.columns.unnamed': 'Spalte {number, number}',
  'table.columns.example': 'Zum Beispiel: {example}',
  'table.columns.again': 'Andere Spalten wählen',
  'table.columns.missing': 'Wähle eine Spalte.',

  'table.problem.notATable':
    'Diese Datei ist weder eine Tabelle noch ein Sweephand-Backup. Exportiere deine Einträge als CSV und wähle diese Datei.',
  'table.problem.noRows':
    'Diese Datei hat keine Zeilen. Exportiere einen Zeitraum, der Einträge enthält.',
  'table.problem.noStarts':
    'Dieser Tabelle fehlen Startzeiten wie 09:30, ein Eintrag braucht aber Beginn und Ende. Exportiere einen detaillierten Bericht mit beidem oder ergänze sie in einer Tabellen-App.',
  'table.problem.noEnds':
    'Dieser Tabelle fehlen Endzeiten wie 17:30, ein Eintrag braucht aber Beginn und Ende. Exportiere einen detaillierten Bericht mit beidem oder ergänze sie in einer Tabellen-App.',
  'table.problem.noDates':
    'Diese Tabelle hat Uhrzeiten, aber kein lesbares Datum. Gib jeder Zeile in einer Tabellen-App ein Datum wie 2027-01-31.',
  'table.problem.badStarts':
    'Kein Beginn in dieser Tabelle ist lesbar: In Zeile {line} steht „{text}“. Schreibe in einer Tabellen-App das Datum als 2027-01-31 und die Uhrzeit als 09:30.',
  'table.problem.openQuote':
    'Ein Anführungszeichen in Zeile {line} wird nicht geschlossen. Schließe oder entferne es und wähle die Datei erneut.',
  'table.problem.tooManyRows':
    'Diese Tabelle hat über {rows, number} Zeilen. Exportiere kürzere Zeiträume und importiere sie einzeln.',
  'table.problem.tooManyCategories':
    'Diese Tabelle würde über {categories, number} Kategorien anlegen. Prüfe, welche Spalte die Kategorie enthält, oder importiere einen kürzeren Zeitraum.',
};
