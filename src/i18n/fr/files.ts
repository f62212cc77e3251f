export const files = {
  'files.title': 'Import et export',
  'files.records.one': '{count, number} entrée',
  'files.records.other': '{count, number} entrées',
  'files.planItems.one': '{count, number} créneau',
  'files.planItems.other': '{count, number} créneaux',
  'files.categories.one': '{count, number} catégorie',
  'files.categories.other': '{count, number} catégories',
  'files.timers': 'un minuteur en cours',
  'files.settings': 'réglages',

  'export.share': 'Partager en CSV',
  'export.nothingStarts': 'Aucune entrée ne commence sur cette période.',
  'export.failed': 'Le partage ne s’est pas ouvert.',
  'export.notWritten': 'Impossible de créer le fichier. Libérez de l’espace.',
  'export.progress': 'Création du fichier\u00a0: {percent, number}\u00a0%',
  'export.group': 'Export',
  'export.about':
    'Un fichier CSV avec la catégorie, les horaires réels et prévus et la note de chaque entrée.',
  'export.range': 'Période',
  'export.range.month': 'Mois',
  'export.range.year': 'Année',
  'export.range.all': 'Tout',
  'export.range.custom': 'Dates',
  'export.first': 'Premier jour',
  'export.first.chosen': 'Du {date}',
  'export.last': 'Dernier jour',
  'export.last.chosen': 'Au {date}',

  'backup.group': 'Sauvegarde',
  'backup.about':
    'Un seul fichier avec vos catégories, entrées, créneaux et réglages. Votre clé de synchronisation n’y figure jamais.',
  'backup.action': 'Tout sauvegarder',
  'backup.tooLarge':
    'C’est trop pour une seule sauvegarde. Utilisez la synchronisation, ou exportez année par année.',
  'backup.never': 'Aucune sauvegarde faite sur cet appareil',
  'backup.last.today': 'Dernière\u00a0: aujourd’hui à {time}',
  'backup.last': 'Dernière\u00a0: le {date}',

  'import.group': 'Import',
  'import.about':
    'Une sauvegarde Sweephand ou un fichier CSV d’une autre app. Vous voyez d’abord ce qui sera ajouté.',
  'import.choose': 'Choisir un fichier',
  'import.firstLaunch': 'Importer un fichier',
  'import.action': 'Importer',
  'import.reading': 'Lecture du fichier',
  'import.importing': 'Import en cours',
  'import.undoing': 'Annulation de l’import',
  'import.unchanged': 'Rien ne change tant que vous ne touchez pas Importer.',
  'import.willAdd': 'À ajouter',
  'import.nothing': 'Rien',
  'import.lines.one': 'Ligne {lines}',
  'import.lines.other': 'Lignes {lines}',
  'import.linesAndMore.one': 'Lignes {lines} et {count, number} autre',
  'import.linesAndMore.other': 'Lignes {lines} et {count, number} autres',
  'import.done': 'Import terminé',
  'import.done.records.one': '{count, number} entrée importée',
  'import.done.records.other': '{count, number} entrées importées',
  'import.done.hint': 'Vous pouvez l’annuler ici jusqu’à la fermeture de Sweephand.',
  'import.undo': 'Annuler l’import',
  'import.undone': 'L’import est annulé.',
  'import.undone.partly':
    'L’import est annulé, sauf ce qui a depuis été modifié, utilisé ou reçu par synchronisation.',

  'import.problem.tooLarge':
    'Ce fichier dépasse {megabytes, number} Mo. Exportez des périodes plus courtes et importez-les une à une.',
  'import.problem.unreadable':
    'Ce fichier ne s’est pas ouvert. S’il est dans le cloud, téléchargez-le et choisissez-le à nouveau.',
  'import.problem.notText':
    'Ce fichier n’est pas du texte UTF-8. Ouvrez-le dans un tableur, enregistrez-le en «\u00a0CSV UTF-8\u00a0» et choisissez ce fichier.',

  'restore.title': 'Restauration',
  'restore.made': 'Créée le {date} à {time}',
  'restore.empty': 'Elle est vide',
  'restore.updated': 'À mettre à jour',
  'restore.alreadyHere': 'Déjà présent',
  'restore.damaged': 'Endommagé, donc ignoré',
  'restore.missing': 'Le fichier est incomplet',
  'restore.missing.detail.one':
    'Il manque {count, number} élément. Si vous avez une autre copie, importez-la aussi.',
  'restore.missing.detail.other':
    'Il manque {count, number} éléments. Si vous avez une autre copie, importez-la aussi.',
  'restore.unknown': 'Conservé, mais non affiché',
  'restore.unknown.detail.one':
    '{count, number} élément illisible pour cette version. Une mise à jour l’affichera peut-être.',
  'restore.unknown.detail.other':
    '{count, number} éléments illisibles pour cette version. Une mise à jour les affichera peut-être.',
  'restore.deleted': 'Supprimé depuis la sauvegarde',
  'restore.deleted.leave': 'Laisser ainsi',
  'restore.deleted.bringBack': 'Restaurer',
  'restore.problem.newerBackup':
    'Cette sauvegarde vient d’une version plus récente de Sweephand. Mettez l’app à jour, puis choisissez-la à nouveau.',
  'restore.problem.damagedBackup':
    'La première ligne de cette sauvegarde est endommagée. Choisissez-en une autre copie.',
  'restore.problem.tooManyRows':
    'Cette sauvegarde dépasse {rows, number} lignes. Utilisez la synchronisation pour en transférer autant.',
};
