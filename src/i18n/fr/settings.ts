export const settings = {
  'settings.general': 'Général',
  'settings.reminders': 'Rappels',
  'settings.data': 'Vos données',

  'settings.appearance': 'Apparence',
  'appearance.light': 'Clair',
  'appearance.dark': 'Sombre',
  'appearance.system': 'Système',
  'appearance.hint': '«\u00a0Système\u00a0» suit le mode clair ou sombre de l’appareil.',

  'settings.language': 'Langue',
  'settings.language.system': 'Système',
  'settings.language.hint':
    'Ce choix ne vaut que pour cet appareil. Les dates et les nombres suivent sa région.',

  'settings.firstWeekday': 'Début de semaine',
  'settings.firstWeekday.hint':
    'Pour le planning et les statistiques, sur tous vos appareils. Vos créneaux et vos entrées ne bougent pas.',

  'settings.categories.none': 'Aucune sur le cadran',
  'settings.categories.onDial.one': '{count, number} sur le cadran',
  'settings.categories.onDial.other': '{count, number} sur le cadran',
  'settings.categories.more.one': '{onDial}, {count, number} autre',
  'settings.categories.more.other': '{onDial}, {count, number} autres',

  'settings.sound': 'Son',
  'settings.sound.hint':
    'Touchez un son pour l’écouter. Les rappels suivent le volume des notifications, et le mode silencieux les coupe.',

  'settings.remindAtEnd': 'À la fin prévue',
  'settings.remindAtEnd.detail': 'Quand le temps est écoulé',
  'settings.remindBefore5': '5 minutes avant',
  'settings.remindBefore5.detail': 'Le temps de conclure',
  'settings.remindOver30': '30 minutes après',
  'settings.remindOver30.detail': 'Si vous oubliez d’arrêter',
  'settings.remindOfPlan': 'Au début d’un créneau',
  'settings.remindOfPlan.detail': 'Et 10 minutes après, s’il n’a pas démarré',
  'settings.nextAt': 'Prochain\u00a0: {time}',

  'permission.blocked':
    'Les notifications sont désactivées\u00a0: les rappels ne sonnent que si l’app est ouverte.',
  'permission.blockedAndSilent':
    'Les notifications sont désactivées et le son est «\u00a0Silence\u00a0»\u00a0: vous n’aurez aucun rappel.',
  'permission.muted':
    'Le son des notifications est coupé\u00a0: les rappels ne sonnent que si l’app est ouverte.',
  'permission.forPlan': 'Pour recevoir les rappels du planning, autorisez les notifications.',
  'permission.allow': 'Autoriser les notifications',
  'permission.open': 'Ouvrir les réglages',

  'settings.export': 'Import et export',
  'settings.export.detail': 'Sauvegardes et fichiers CSV',
  'settings.privacy': 'Confidentialité',
  'settings.privacy.detail': 'Ce qui est stocké, et où',

  'privacy.intro': 'Sweephand n’a ni compte, ni publicité, ni mesure d’audience, ni pistage.',
  'privacy.device.title': 'Sur cet appareil',
  'privacy.device.text':
    'Vos catégories, entrées, notes, plannings et réglages sont stockés ici. Le nom d’une catégorie supprimée aussi, au cas où un autre appareil l’utiliserait encore. La sauvegarde de votre téléphone les inclut, si vous l’utilisez. Supprimer l’app les efface de l’appareil.',
  'privacy.sync.title': 'Seulement si vous synchronisez',
  'privacy.sync.text':
    'Sans synchronisation, l’app n’envoie rien. Si vous l’activez, ces mêmes données vont au serveur indiqué dans Synchronisation, et quiconque a votre clé peut les lire et les modifier. Vous pouvez y effacer la copie du serveur.',
  'privacy.server.title': 'Ce que voit le serveur',
  'privacy.server.text':
    'Il stocke vos données chiffrées et ne conserve pas votre clé. Il la reçoit toutefois à chaque requête\u00a0: ce n’est donc pas un chiffrement de bout en bout. Il voit aussi votre adresse réseau et le moment de vos modifications.',
  'privacy.outside.title': 'Hors de l’app',
  'privacy.outside.text':
    'Les rappels et les widgets sont créés sur l’appareil. Ils affichent une catégorie, ses horaires et le titre d’un créneau, y compris sur l’écran verrouillé, mais jamais une note. Un export ou une sauvegarde inclut les notes, sans chiffrement, et ne va que là où vous l’envoyez. Votre clé n’y figure jamais. Un fichier importé est lu sur l’appareil.',
};
