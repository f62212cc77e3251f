export const sync = {
  'sync.title': 'Sync',
  'sync.off': 'Aus',
  'sync.erased': 'Aus – die Serverkopie wurde gelöscht',
  'sync.on': 'Ein',
  'sync.lastSynced': 'Zuletzt synchronisiert: {time}',
  'sync.unavailable': 'Nicht verfügbar – {cause}',
  'sync.unavailableAndWaiting.one': 'Nicht verfügbar – {cause}, 1 Änderung wartet',
  'sync.unavailableAndWaiting.other':
    'Nicht verfügbar – {cause}, {count, number} Änderungen warten',
  'sync.waiting.one': '1 Änderung wartet',
  'sync.waiting.other': '{count, number} Änderungen warten',
  'sync.sending': 'Senden: {done, number} von {total, number}',
  'sync.receiving': 'Empfangen: bisher {done, number}',
  'sync.progress': 'Sync-Fortschritt',

  'sync.about.off':
    'Deine Einträge sind nur auf diesem Gerät. Mit Sync haben all deine Geräte denselben Verlauf. Ein Konto gibt es nicht: Ein Schlüssel verbindet sie.',
  'sync.about.paused':
    'Nichts verlässt dieses Gerät. Aktivierst du Sync wieder, werden deine Geräte abgeglichen.',
  'sync.about.erased':
    'Dieser Schlüssel gilt nicht mehr. Die Einträge auf diesem Gerät sind noch da. Aktivierst du Sync, erhalten sie einen neuen Schlüssel.',
  'sync.about.on': 'Änderungen gehen an jedes Gerät mit deinem Schlüssel.',
  'sync.about.empty':
    'Zu diesem Schlüssel gibt es noch keine Einträge. Hast du welche erwartet, prüfe unten die Serveradresse.',
  'sync.about.restore':
    'Willkommen zurück. Dieses Gerät hat noch den Schlüssel zu deinen Einträgen.',
  'sync.about.busy': 'Du kannst Sweephand währenddessen nutzen.',

  'sync.cause.unreachable': 'der Server ist nicht erreichbar',
  'sync.cause.slow': 'der Server antwortet zu langsam',
  'sync.cause.busy': 'der Server ist ausgelastet',
  'sync.cause.serverFault': 'der Server hat ein Problem',
  'sync.cause.keyRefused': 'der Server hat den Schlüssel abgelehnt',
  'sync.cause.serverFull': 'der Server hat keinen Platz für weitere Schlüssel',
  'sync.cause.notAServer': 'unter dieser Adresse antwortet kein Sync-Server',
  'sync.cause.keyMissing': 'dieses Gerät braucht deinen Schlüssel',
  'sync.cause.keyLocked': 'der Schlüssel ist gerade nicht lesbar',
  'sync.cause.noAddress': 'es ist kein Server festgelegt',
  'sync.cause.unexpected': 'ein Fehler ist aufgetreten',

  'sync.advice.wait': 'Auf diesem Gerät ist alles sicher, und Sweephand versucht es weiter.',
  'sync.advice.address': 'Auf diesem Gerät ist alles sicher. Prüfe unten die Serveradresse.',
  'sync.advice.full':
    'Auf diesem Gerät ist alles sicher. Bitte den Betreiber des Servers um Platz oder wähle unten einen anderen Server.',
  'sync.advice.key':
    'Deine Einträge sind da, ihr Schlüssel fehlt aber, wie nach dem Wiederherstellen eines Telefons. Gib ihn ein, um fortzufahren.',

  'sync.turnOn': 'Sync aktivieren',
  'sync.turnOff': 'Sync deaktivieren',
  'sync.now': 'Sync starten',
  'sync.keyLocked': 'Der sichere Speicher dieses Geräts antwortet nicht. Versuche es erneut.',

  'sync.refused.one': 'Der Server hat 1 Änderung abgelehnt. Auf diesem Gerät ist sie sicher.',
  'sync.refused.other':
    'Der Server hat {count, number} Änderungen abgelehnt. Auf diesem Gerät sind sie sicher.',
  'sync.keyFull.one':
    'Dein Speicher auf dem Server ist voll, daher ist 1 Änderung nur auf diesem Gerät. Bitte den Betreiber um mehr Platz.',
  'sync.keyFull.other':
    'Dein Speicher auf dem Server ist voll, daher sind {count, number} Änderungen nur auf diesem Gerät. Bitte den Betreiber um mehr Platz.',
  'sync.unread.one':
    '1 Element eines anderen Geräts lässt sich nicht anzeigen. Es bleibt erhalten und erscheint vielleicht nach einem Update von Sweephand.',
  'sync.unread.other':
    '{count, number} Elemente eines anderen Geräts lassen sich nicht anzeigen. Sie bleiben erhalten und erscheinen vielleicht nach einem Update von Sweephand.',

  'sync.key.title': 'Dein Schlüssel',
  'sync.key.about':
    'Wähle auf deinem anderen Gerät „Mit Schlüssel verbinden“ und gib ihn ein. Bewahre eine Kopie sicher auf: Wer ihn hat, kann deine Einträge lesen, und ein verlorener Schlüssel lässt sich nicht wiederherstellen.',
  'sync.key.fingerprint':
    'Fingerabdruck {fingerprint}. Daran erkennt der Betreiber des Servers deinen Schlüssel. Den Abdruck darfst du weitergeben.',
  'sync.key.show': 'Anzeigen',
  'sync.key.hide': 'Verbergen',
  'sync.key.copy': 'Kopieren',
  'sync.key.copied': 'Schlüssel kopiert',
  'sync.key.notCopied': 'Der Schlüssel wurde nicht kopiert. Schreib ihn stattdessen auf.',
  'sync.key.field': 'Schlüssel',
  'sync.key.empty': 'Gib den Schlüssel deines anderen Geräts ein.',
  'sync.key.tooShort': 'Der Schlüssel ist zu kurz. Er braucht 28 Buchstaben und Ziffern.',
  'sync.key.tooLong': 'Der Schlüssel ist zu lang. Er braucht 28 Buchstaben und Ziffern.',
  'sync.key.typo': 'Der Schlüssel enthält einen Tippfehler',

  'sync.join.title': 'Mit Schlüssel verbinden',
  'sync.join.hint': 'Du findest ihn auf deinem anderen Gerät in den Einstellungen.',
  'sync.join.about': 'Einträge auf diesem Gerät bleiben erhalten und werden auch synchronisiert.',
  'sync.join.erased': 'Dieser Schlüssel gilt nicht mehr: Seine Serverkopie wurde gelöscht.',
  'sync.join.failed': 'Verbinden fehlgeschlagen – {cause}. Es wurde nichts geändert.',
  'sync.join.confirm': 'Verbinden',
  'sync.join.enter': 'Schlüssel eingeben',
  'sync.join.another': 'Anderen Schlüssel verwenden',
  'sync.replace.title': 'Schlüssel dieses Geräts ersetzen?',
  'sync.replace.text':
    'Dieses Gerät vergisst seinen bisherigen Schlüssel und gleicht sich nicht mehr mit Geräten ab, die ihn nutzen. Deine Einträge bleiben.',
  'sync.replace.confirm': 'Ersetzen',
  'sync.newKey.action': 'Neuen Schlüssel erstellen',
  'sync.newKey.title': 'Neuen Schlüssel erstellen?',
  'sync.newKey.text':
    'Deine Einträge bleiben. Deine anderen Geräte brauchen den neuen Schlüssel, um sich wieder mit diesem abzugleichen.',
  'sync.newKey.confirm': 'Erstellen',

  'sync.restore.title': 'Einträge zurückholen',
  'sync.restore.hint': 'Prüfe, ob das dein bisheriger Server ist.',
  'sync.restore.action': 'Einträge zurückholen',
  'sync.restore.confirm': 'Zurückholen',
  'sync.fresh.action': 'Neu anfangen',
  'sync.fresh.title': 'Alten Schlüssel entfernen?',
  'sync.fresh.text':
    'Deine alten Einträge bleiben auf dem Server. Um sie zurückzuholen, brauchst du aber eine Kopie des Schlüssels.',
  'sync.fresh.confirm': 'Entfernen',

  'sync.server.title': 'Server',
  'sync.server.about':
    'Der Server ist der Computer, der Einträge zwischen deinen Geräten überträgt. Er speichert Namen und Notizen verschlüsselt, kann sie beim Abgleich aber lesen. Nutze also einen, dem du vertraust.',
  'sync.address.field': 'Adresse des Servers',
  'sync.address.none': 'Nicht festgelegt',
  'sync.address.hint': 'Die Adresse nennt dir der Betreiber des Servers.',
  'sync.address.rule': 'Nur HTTPS',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': 'Standardserver verwenden',
  'sync.address.erased': 'Dein Schlüssel gilt dort nicht mehr: Seine Kopie wurde gelöscht.',
  'sync.address.empty': 'Gib die Serveradresse ein.',
  'sync.address.unreadable': 'Gib eine Adresse wie sync.example.com ein.',
  'sync.address.insecure':
    'Die Adresse muss mit https:// beginnen, damit dein Schlüssel geheim bleibt.',

  'sync.erase.action': 'Serverkopie löschen',
  'sync.erase.title': 'Serverkopie löschen?',
  'sync.erase.text':
    'Sync wird auf all deinen Geräten deaktiviert, und dieser Schlüssel wird für immer ungültig. Jedes Gerät behält seine Einträge.',
  'sync.erase.confirm': 'Löschen',
  'sync.erase.unconfirmed': 'Die Kopie ist vielleicht noch da – {cause}. Versuche es erneut.',

  'sync.former.title': 'Alte Kopie löschen?',
  'sync.former.text':
    'Deine bisherigen Daten liegen noch auf {host}. Löschst du sie, endet Sync auf allen Geräten, die diese Kopie noch nutzen. Deren Einträge bleiben.',
  'sync.former.failed': 'Sie liegt vielleicht noch auf {host} – {cause}.',
  'sync.former.keep': 'Behalten',
  'sync.copy.erased': 'Die Kopie auf {host} wurde gelöscht',
  'sync.copy.absent': 'Auf {host} gab es keine Kopie',
  'sync.copy.inUse': 'Nichts gelöscht: Beide Adressen führen zum selben Server',

  'sync.lostTimer':
    'Ein anderes Gerät hat einen Timer gestartet, daher wurde {name} [um] {time} gestoppt.',
  'sync.lostTimer.tooShort':
    'Ein anderes Gerät hat einen Timer gestartet, daher wurde {name} gestoppt. Unter 3 Minuten – nicht erfasst.',
  'sync.lostTimer.view': 'Eintrag ansehen',
  'sync.replacedNote': 'Ein anderes Gerät hat deine hier eingegebene Notiz ersetzt: „{note}“',
  'sync.replacedNote.add': 'Wieder hinzufügen',
};
