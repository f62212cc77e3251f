export const sync = {
  'sync.title': 'Sync',
  'sync.off': 'Off',
  'sync.erased': 'Off – the server’s copy was erased',
  'sync.on': 'On',
  'sync.lastSynced': 'Last synced {time}',
  'sync.unavailable': 'Unavailable – {cause}',
  'sync.unavailableAndWaiting.one': 'Unavailable – {cause}, 1 change waiting',
  'sync.unavailableAndWaiting.other': 'Unavailable – {cause}, {count, number} changes waiting',
  'sync.waiting.one': '1 change waiting',
  'sync.waiting.other': '{count, number} changes waiting',
  'sync.sending': 'Sending {done, number} of {total, number}',
  'sync.receiving': 'Receiving, {done, number} so far',
  'sync.progress': 'Sync progress',

  'sync.about.off':
    'Your records are on this device only. Turn on sync to share one history between your devices. There is no account: a key links them.',
  'sync.about.paused':
    'Nothing leaves this device. Turn sync on again and it catches up with your other devices.',
  'sync.about.erased':
    'That key no longer works. The records on this device are still here, and turning on sync makes a new key for them.',
  'sync.about.on': 'Changes go to every device that has your key.',
  'sync.about.empty':
    'This key has no records yet. If you expected some, check the server’s address below.',
  'sync.about.restore': 'Welcome back. This device still has the key to your synced records.',
  'sync.about.busy': 'You can keep using Sweephand meanwhile.',

  // Each is a whole clause, which fills a {cause} after a dash.
  'sync.cause.unreachable': 'can’t reach the server',
  'sync.cause.slow': 'the server is too slow to answer',
  'sync.cause.busy': 'the server is busy',
  'sync.cause.serverFault': 'the server has a problem',
  'sync.cause.keyRefused': 'the server refused the key',
  'sync.cause.serverFull': 'the server has no room for another key',
  'sync.cause.notAServer': 'no sync server answers at this address',
  'sync.cause.keyMissing': 'this device needs your key',
  'sync.cause.keyLocked': 'the key can’t be read just now',
  'sync.cause.noAddress': 'no server is set',
  'sync.cause.unexpected': 'something went wrong',

  'sync.advice.wait': 'Everything is safe on this device, and Sweephand keeps trying.',
  'sync.advice.address': 'Everything is safe on this device. Check the server’s address below.',
  'sync.advice.full':
    'Everything is safe on this device. Ask whoever runs the server to make room, or choose another server below.',
  'sync.advice.key':
    'Your records are here but their key is not, as happens on a restored phone. Enter it to carry on.',

  'sync.turnOn': 'Turn on sync',
  'sync.turnOff': 'Turn off sync',
  'sync.now': 'Sync now',
  'sync.keyLocked': 'This device’s secure storage didn’t answer. Try again.',

  'sync.refused.one': 'The server refused 1 change. It is safe on this device.',
  'sync.refused.other': 'The server refused {count, number} changes. They are safe on this device.',
  'sync.keyFull.one':
    'Your space on the server is full, so 1 change is on this device only. Ask whoever runs the server for more.',
  'sync.keyFull.other':
    'Your space on the server is full, so {count, number} changes are on this device only. Ask whoever runs the server for more.',
  'sync.unread.one':
    '1 item from another device can’t be shown. It is kept, and updating Sweephand may bring it in.',
  'sync.unread.other':
    '{count, number} items from another device can’t be shown. They are kept, and updating Sweephand may bring them in.',

  'sync.key.title': 'Your key',
  'sync.key.about':
    'On your other device, choose “Join with a key” and enter this. Keep a copy somewhere private: anyone who has it can read your records, and a lost key can’t be recovered.',
  'sync.key.fingerprint':
    'Fingerprint {fingerprint}. It names your key to whoever runs the server, and is safe to share.',
  'sync.key.show': 'Show key',
  'sync.key.hide': 'Hide key',
  'sync.key.copy': 'Copy key',
  'sync.key.copied': 'Key copied',
  'sync.key.notCopied': 'The key wasn’t copied. Write it down instead.',
  'sync.key.field': 'Key',
  'sync.key.empty': 'Enter the key from your other device.',
  'sync.key.tooShort': 'That key is too short. It has 28 letters and digits.',
  'sync.key.tooLong': 'That key is too long. It has 28 letters and digits.',
  'sync.key.typo': 'That key has a typo',

  'sync.join.title': 'Join with a key',
  'sync.join.hint': 'Find it in Settings on your other device.',
  'sync.join.about': 'Any records on this device are kept, and synced too.',
  'sync.join.erased': 'That key no longer works: its copy on the server was erased.',
  'sync.join.failed': 'Couldn’t join – {cause}. Nothing has changed.',
  'sync.join.confirm': 'Join',
  'sync.join.enter': 'Enter your key',
  'sync.join.another': 'Join with another key',
  'sync.replace.title': 'Replace this device’s key?',
  'sync.replace.text':
    'This device forgets its present key, and stops syncing with devices that use it. Your records stay.',
  'sync.replace.confirm': 'Replace',
  'sync.newKey.action': 'Make a new key',
  'sync.newKey.title': 'Make a new key?',
  'sync.newKey.text':
    'Your records stay. Your other devices will need the new key before they sync with this one again.',
  'sync.newKey.confirm': 'Make key',

  'sync.restore.title': 'Restore your records',
  'sync.restore.hint': 'Check that this is the server that you used before.',
  'sync.restore.action': 'Restore your records',
  'sync.restore.confirm': 'Restore',
  'sync.fresh.action': 'Start fresh',
  'sync.fresh.title': 'Forget your old key?',
  'sync.fresh.text':
    'Your old records stay on the server, but you will need another copy of the key to get them back.',
  'sync.fresh.confirm': 'Forget key',

  'sync.server.title': 'Server',
  'sync.server.about':
    'The server is the computer that passes records between your devices. It stores names and notes encrypted, but can read them while it syncs, so use one that you trust.',
  'sync.address.field': 'Server address',
  'sync.address.none': 'Not set',
  'sync.address.hint': 'Whoever runs your sync server can tell you this.',
  'sync.address.rule': 'HTTPS only',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': 'Use the standard server',
  'sync.address.erased': 'Your key no longer works there: its copy was erased.',
  'sync.address.empty': 'Enter the server’s address.',
  'sync.address.unreadable': 'Enter an address such as sync.example.com.',
  'sync.address.insecure': 'Use an address that starts with https://, so your key stays private.',

  'sync.erase.action': 'Erase the server’s copy',
  'sync.erase.title': 'Erase the server’s copy?',
  'sync.erase.text':
    'Sync turns off on all your devices, and this key stops working for good. Each device keeps its records.',
  'sync.erase.confirm': 'Erase',
  'sync.erase.unconfirmed': 'The copy may still be there – {cause}. Try again.',

  'sync.former.title': 'Erase the old copy?',
  'sync.former.text':
    'What you synced before is still on {host}. If you erase it, any device that still uses that copy stops syncing, and keeps its records.',
  'sync.former.failed': 'It may still be on {host} – {cause}.',
  'sync.former.keep': 'Leave it',
  'sync.copy.erased': 'The copy on {host} is erased',
  'sync.copy.absent': 'There was no copy on {host}',
  'sync.copy.inUse': 'Nothing was erased: both addresses lead to the same server',

  'sync.lostTimer': 'Another device started a timer, so {name} was stopped at {time}.',
  'sync.lostTimer.tooShort':
    'Another device started a timer, so {name} was stopped. Under 3 minutes – not recorded.',
  'sync.lostTimer.view': 'View the record',
  'sync.replacedNote': 'Another device replaced the note that you typed here: “{note}”',
  'sync.replacedNote.add': 'Add it back',
} as const;
