export const settings = {
  'settings.general': 'Allgemein',
  'settings.reminders': 'Erinnerungen',
  'settings.data': 'Deine Daten',

  'settings.appearance': 'Darstellung',
  'appearance.light': 'Hell',
  'appearance.dark': 'Dunkel',
  'appearance.system': 'System',
  'appearance.hint': '„System“ wechselt mit deinem Gerät zwischen hell und dunkel.',

  'settings.language': 'Sprache',
  'settings.language.system': 'System',
  'settings.language.hint':
    'Die Auswahl gilt nur für dieses Gerät. Datum und Zahlen richten sich nach seiner Region.',

  'settings.firstWeekday': 'Woche beginnt am',
  'settings.firstWeekday.hint':
    'Gilt für Wochenplan und Statistik auf all deinen Geräten. Geplantes und Erfasstes verschiebt sich nicht.',

  'settings.categories.none': 'Keine auf dem Zifferblatt',
  'settings.categories.onDial.one': '1 auf dem Zifferblatt',
  'settings.categories.onDial.other': '{count, number} auf dem Zifferblatt',
  'settings.categories.more.one': '{onDial}, 1 weitere',
  'settings.categories.more.other': '{onDial}, {count, number} weitere',

  'settings.sound': 'Ton',
  'settings.sound.hint':
    'Tippe auf einen Ton, um ihn zu hören. Erinnerungen sind so laut wie deine Mitteilungen und im Stummmodus lautlos.',

  'settings.remindAtEnd': 'Am geplanten Ende',
  'settings.remindAtEnd.detail': 'Wenn deine Zeit um ist',
  'settings.remindBefore5': '5 Minuten vorher',
  'settings.remindBefore5.detail': 'Zeit zum Abschließen',
  'settings.remindOver30': '30 Minuten danach',
  'settings.remindOver30.detail': 'Falls du das Stoppen vergisst',
  'settings.remindOfPlan': 'Wenn ein Termin beginnt',
  'settings.remindOfPlan.detail': 'Und nach 10 Minuten, falls nicht begonnen',
  'settings.nextAt': 'Nächste: {time}',

  'permission.blocked':
    'Mitteilungen sind aus, daher ertönen Erinnerungen nur, wenn Sweephand geöffnet ist.',
  'permission.blockedAndSilent':
    'Mitteilungen sind aus und der Ton ist „Lautlos“, daher wirst du nicht erinnert.',
  'permission.muted':
    'Töne für Mitteilungen sind aus, daher ertönen Erinnerungen nur, wenn Sweephand geöffnet ist.',
  'permission.forPlan': 'Erlaube Mitteilungen, um an deinen Plan erinnert zu werden.',
  'permission.allow': 'Mitteilungen erlauben',
  'permission.open': 'Einstellungen öffnen',

  'settings.export': 'Import und Export',
  'settings.export.detail': 'Backups und CSV-Dateien',
  'settings.privacy': 'Datenschutz',
  'settings.privacy.detail': 'Was wo gespeichert wird',

  'privacy.intro': 'Sweephand kommt ohne Konto, Werbung, Analysen und Tracking aus.',
  'privacy.device.title': 'Auf diesem Gerät',
  'privacy.device.text':
    'Deine Kategorien, Einträge, Notizen, Pläne und Einstellungen werden hier gespeichert. Ebenso der Name einer gelöschten Kategorie, da ein anderes Gerät Einträge dazu haben kann. Diese Daten sind im Backup deines Telefons enthalten, falls du es nutzt. Löschst du die App, werden sie vom Gerät entfernt.',
  'privacy.sync.title': 'Nur wenn du Sync aktivierst',
  'privacy.sync.text':
    'Bis dahin sendet die App nichts. Mit Sync gehen dieselben Daten an den unter „Sync“ genannten Server, und wer deinen Schlüssel hat, kann sie lesen und ändern. Dort kannst du die Serverkopie auch löschen.',
  'privacy.server.title': 'Was ein Sync-Server sieht',
  'privacy.server.text':
    'Er speichert deine Daten verschlüsselt und bewahrt deinen Schlüssel nicht auf. Er erhält ihn aber mit jeder Anfrage, es ist also keine Ende-zu-Ende-Verschlüsselung. Er sieht auch deine Netzwerkadresse und wann du etwas änderst.',
  'privacy.outside.title': 'Außerhalb der App',
  'privacy.outside.text':
    'Erinnerungen und Widgets entstehen auf dem Gerät. Sie zeigen Kategorie, Zeiten und den Titel eines Termins, auch auf dem Sperrbildschirm, aber nie eine Notiz. Exporte und Backups enthalten Notizen, sind nicht verschlüsselt und gehen nur dorthin, wohin du sie sendest. Deinen Sync-Schlüssel enthalten sie nie. Importierte Dateien werden auf dem Gerät gelesen.',
};
