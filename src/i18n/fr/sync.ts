export const sync = {
  'sync.title': 'Synchronisation',
  'sync.off': 'Désactivée',
  'sync.erased': 'Désactivée\u00a0: la copie du serveur a été effacée',
  'sync.on': 'Activée',
  'sync.lastSynced': 'Dernière synchro\u00a0: {time}',
  'sync.unavailable': 'Indisponible\u00a0: {cause}',
  'sync.unavailableAndWaiting.one':
    'Indisponible\u00a0: {cause}, {count, number} modification en attente',
  'sync.unavailableAndWaiting.other':
    'Indisponible\u00a0: {cause}, {count, number} modifications en attente',
  'sync.waiting.one': '{count, number} modification en attente',
  'sync.waiting.other': '{count, number} modifications en attente',
  'sync.sending': 'Envoi\u00a0: {done, number} sur {total, number}',
  'sync.receiving': 'Réception\u00a0: {done, number} jusqu’ici',
  'sync.progress': 'Progression de la synchronisation',

  'sync.about.off':
    'Vos entrées ne sont que sur cet appareil. Activez la synchronisation pour avoir le même historique partout. Pas de compte\u00a0: une clé relie vos appareils.',
  'sync.about.paused':
    'Rien ne quitte cet appareil. Réactivez la synchronisation pour le remettre à jour avec les autres.',
  'sync.about.erased':
    'Cette clé ne fonctionne plus. Les entrées de cet appareil sont toujours là, et activer la synchronisation créera une nouvelle clé.',
  'sync.about.on': 'Les modifications sont transmises à chaque appareil qui a votre clé.',
  'sync.about.empty':
    'Cette clé n’a pas encore d’entrées. Si vous en attendiez, vérifiez l’adresse du serveur ci-dessous.',
  'sync.about.restore':
    'Vous revoilà\u00a0! Cet appareil a toujours la clé de vos entrées synchronisées.',
  'sync.about.busy': 'Vous pouvez utiliser Sweephand en attendant.',

  'sync.cause.unreachable': 'le serveur est injoignable',
  'sync.cause.slow': 'le serveur répond trop lentement',
  'sync.cause.busy': 'le serveur est occupé',
  'sync.cause.serverFault': 'le serveur a un problème',
  'sync.cause.keyRefused': 'le serveur a refusé la clé',
  'sync.cause.serverFull': 'le serveur n’a plus de place pour une clé',
  'sync.cause.notAServer': 'aucun serveur de synchronisation ne répond à cette adresse',
  'sync.cause.keyMissing': 'cet appareil a besoin de votre clé',
  'sync.cause.keyLocked': 'la clé est illisible pour l’instant',
  'sync.cause.noAddress': 'aucun serveur n’est défini',
  'sync.cause.unexpected': 'une erreur est survenue',

  'sync.advice.wait': 'Tout est conservé sur cet appareil, et Sweephand continue d’essayer.',
  'sync.advice.address':
    'Tout est conservé sur cet appareil. Vérifiez l’adresse du serveur ci-dessous.',
  'sync.advice.full':
    'Tout est conservé sur cet appareil. Demandez de la place à la personne qui gère le serveur, ou choisissez-en un autre ci-dessous.',
  'sync.advice.key':
    'Vos entrées sont là, mais pas leur clé, comme sur un téléphone restauré. Saisissez-la pour continuer.',

  'sync.turnOn': 'Activer la synchro',
  'sync.turnOff': 'Désactiver la synchro',
  'sync.now': 'Synchroniser',
  'sync.keyLocked': 'Le stockage sécurisé de l’appareil n’a pas répondu. Réessayez.',

  'sync.refused.one':
    'Le serveur a refusé {count, number} modification. Elle est conservée sur cet appareil.',
  'sync.refused.other':
    'Le serveur a refusé {count, number} modifications. Elles sont conservées sur cet appareil.',
  'sync.keyFull.one':
    'Votre espace sur le serveur est plein\u00a0: {count, number} modification n’est que sur cet appareil. Demandez-en plus à la personne qui le gère.',
  'sync.keyFull.other':
    'Votre espace sur le serveur est plein\u00a0: {count, number} modifications ne sont que sur cet appareil. Demandez-en plus à la personne qui le gère.',
  'sync.unread.one':
    '{count, number} élément d’un autre appareil ne peut pas s’afficher. Il est conservé, et une mise à jour de Sweephand l’affichera peut-être.',
  'sync.unread.other':
    '{count, number} éléments d’un autre appareil ne peuvent pas s’afficher. Ils sont conservés, et une mise à jour de Sweephand les affichera peut-être.',

  'sync.key.title': 'Votre clé',
  'sync.key.about':
    'Sur votre autre appareil, choisissez «\u00a0Associer avec une clé\u00a0» et saisissez-la. Gardez-en une copie en lieu sûr\u00a0: quiconque l’a peut lire vos entrées, et une clé perdue est irrécupérable.',
  'sync.key.fingerprint':
    'Empreinte {fingerprint}. Elle identifie votre clé auprès de la personne qui gère le serveur et se partage sans risque.',
  'sync.key.show': 'Afficher la clé',
  'sync.key.hide': 'Masquer la clé',
  'sync.key.copy': 'Copier la clé',
  'sync.key.copied': 'Clé copiée',
  'sync.key.notCopied': 'La clé n’a pas été copiée. Notez-la.',
  'sync.key.field': 'Clé',
  'sync.key.empty': 'Saisissez la clé de votre autre appareil.',
  'sync.key.tooShort': 'Cette clé est trop courte. Il faut 28 lettres et chiffres.',
  'sync.key.tooLong': 'Cette clé est trop longue. Il faut 28 lettres et chiffres.',
  'sync.key.typo': 'Cette clé contient une faute de frappe',

  'sync.join.title': 'Associer avec une clé',
  'sync.join.hint': 'Elle se trouve dans Réglages sur votre autre appareil.',
  'sync.join.about': 'Les entrées de cet appareil sont conservées et synchronisées aussi.',
  'sync.join.erased': 'Cette clé ne fonctionne plus\u00a0: sa copie sur le serveur a été effacée.',
  'sync.join.failed': 'Association impossible\u00a0: {cause}. Rien n’a changé.',
  'sync.join.confirm': 'Associer',
  'sync.join.enter': 'Saisir votre clé',
  'sync.join.another': 'Associer avec une autre clé',
  'sync.replace.title': 'Remplacer la clé de cet appareil\u00a0?',
  'sync.replace.text':
    'Cet appareil oubliera sa clé actuelle et ne se synchronisera plus avec ceux qui l’utilisent. Vos entrées sont conservées.',
  'sync.replace.confirm': 'Remplacer',
  'sync.newKey.action': 'Créer une nouvelle clé',
  'sync.newKey.title': 'Créer une nouvelle clé\u00a0?',
  'sync.newKey.text':
    'Vos entrées sont conservées. Vos autres appareils auront besoin de la nouvelle clé pour se synchroniser avec celui-ci.',
  'sync.newKey.confirm': 'Créer la clé',

  'sync.restore.title': 'Restaurer vos entrées',
  'sync.restore.hint': 'Vérifiez qu’il s’agit du serveur que vous utilisiez.',
  'sync.restore.action': 'Restaurer vos entrées',
  'sync.restore.confirm': 'Restaurer',
  'sync.fresh.action': 'Repartir de zéro',
  'sync.fresh.title': 'Oublier l’ancienne clé\u00a0?',
  'sync.fresh.text':
    'Vos anciennes entrées restent sur le serveur, mais il vous faudra une autre copie de la clé pour les récupérer.',
  'sync.fresh.confirm': 'Oublier la clé',

  'sync.server.title': 'Serveur',
  'sync.server.about':
    'Le serveur est l’ordinateur qui transmet les entrées entre vos appareils. Il chiffre les noms et les notes qu’il stocke, mais peut les lire pendant la synchronisation\u00a0: choisissez-en un de confiance.',
  'sync.address.field': 'Adresse du serveur',
  'sync.address.none': 'Non définie',
  'sync.address.hint': 'La personne qui gère votre serveur peut vous l’indiquer.',
  'sync.address.rule': 'HTTPS uniquement',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': 'Utiliser le serveur standard',
  'sync.address.erased': 'Votre clé n’y fonctionne plus\u00a0: sa copie a été effacée.',
  'sync.address.empty': 'Saisissez l’adresse du serveur.',
  'sync.address.unreadable': 'Saisissez une adresse comme sync.example.com.',
  'sync.address.insecure': 'Utilisez une adresse en https:// pour protéger votre clé.',

  'sync.erase.action': 'Effacer la copie du serveur',
  'sync.erase.title': 'Effacer la copie du serveur\u00a0?',
  'sync.erase.text':
    'La synchronisation s’arrêtera sur tous vos appareils, et cette clé ne fonctionnera plus jamais. Chaque appareil garde ses entrées.',
  'sync.erase.confirm': 'Effacer',
  'sync.erase.unconfirmed': 'La copie est peut-être encore là\u00a0: {cause}. Réessayez.',

  'sync.former.title': 'Effacer l’ancienne copie\u00a0?',
  'sync.former.text':
    'Vos anciennes données sont toujours sur {host}. Si vous les effacez, tout appareil qui utilise encore cette copie cessera de se synchroniser et gardera ses entrées.',
  'sync.former.failed': 'Elle est peut-être encore sur {host}\u00a0: {cause}.',
  'sync.former.keep': 'La garder',
  'sync.copy.erased': 'La copie sur {host} est effacée',
  'sync.copy.absent': 'Il n’y avait pas de copie sur {host}',
  'sync.copy.inUse': 'Rien n’a été effacé\u00a0: les deux adresses mènent au même serveur',

  'sync.lostTimer':
    'Un autre appareil a lancé un minuteur\u00a0: la session {name} a été arrêtée [à] {time}.',
  'sync.lostTimer.tooShort':
    'Un autre appareil a lancé un minuteur\u00a0: la session {name} a été arrêtée. Moins de 3 minutes\u00a0: rien n’est enregistré.',
  'sync.lostTimer.view': 'Voir l’entrée',
  'sync.replacedNote':
    'Un autre appareil a remplacé la note saisie ici\u00a0: «\u00a0{note}\u00a0»',
  'sync.replacedNote.add': 'La rajouter',
};
