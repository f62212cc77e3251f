export const tables = {
  'table.title': 'Importer des entrées',
  'table.fallbackCategory': 'Importé',
  'table.continue': 'Continuer',
  'table.rows.one': '{count, number} ligne',
  'table.rows.other': '{count, number} lignes',

  'table.from.sweephand': 'Un export de Sweephand',
  'table.from.simpleTimeTracker': 'Un export de Simple Time Tracker',
  'table.from.toggl': 'Un export de Toggl Track',
  'table.from.clockify': 'Un export de Clockify',
  'table.from.aTimeLogger': 'Un export d’aTimeLogger',
  'table.from.timeTagger': 'Un export de TimeTagger',
  'table.from.other': 'Un tableau, avec les colonnes choisies',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'Nouveau sur le cadran',
  'table.zone': 'Fuseau horaire',
  'table.zone.detail':
    'Le fichier n’en indique aucun, celui de l’appareil s’applique\u00a0: {zone}',

  'table.leftOut': 'Ignoré',
  'table.leftOut.badStart': 'Début illisible',
  'table.leftOut.badEnd': 'Fin illisible',
  'table.leftOut.backwards': 'Finit avant de commencer',
  'table.leftOut.ancient': 'Avant l’an 2000',
  'table.leftOut.future': 'Dans le futur',
  'table.leftOut.tooShort': 'Moins de 3 minutes',
  'table.leftOut.repeated': 'Répète une ligne précédente',
  'table.leftOut.deleted': 'Supprimé après un import précédent',
  'table.leftOut.alreadyHere': 'Déjà présent',

  'table.kept': 'Ajouté, mais à vérifier',
  'table.kept.longName': 'Catégorie réduite à {nameLength, number} caractères',
  'table.kept.longNote': 'Note réduite à {noteLength, number} caractères',
  'table.kept.noCategory': 'Sans catégorie\u00a0: classé dans «\u00a0{name}\u00a0»',
  'table.kept.badPlan': 'Prévision illisible\u00a0: ajouté comme non prévu',
  'table.kept.otherDuration': 'La durée diffère\u00a0: le début et la fin font foi',
  'table.kept.clockChange': 'Changement d’heure\u00a0: écart possible d’une heure',
  'table.kept.mayLackPm': 'Finit le lendemain, mais c’était peut-être l’après-midi',
  'table.kept.overADay': 'Plus d’une journée',
  'table.kept.overlap': 'Chevauche une autre entrée',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': 'Comment lire {text}\u00a0?',
  'table.dateOrder.hint':
    'Cette date figure à la ligne {line}. Votre réponse vaut pour toutes les dates du fichier.',
  'table.dateOrder.chosen': 'Dates',
  'table.dateOrder.yearFirst': 'L’année en premier',
  'table.dateOrder.dayFirst': 'Le jour en premier',
  'table.dateOrder.monthFirst': 'Le mois en premier',

  'table.person.question': 'Quelles lignes sont les vôtres\u00a0?',
  'table.person.hint': 'Ce fichier contient le temps de plusieurs personnes.',
  'table.person.unnamed': 'Sans nom',
  'table.person.chosen': 'Personne',
  'table.person.more':
    'Si votre nom n’y est pas, exportez seulement votre temps et choisissez ce fichier.',

  'table.columns.question': 'Que contient chaque colonne\u00a0?',
  'table.columns.hint': 'Sweephand ne connaît pas ce tableau. Vérifiez ses propositions.',
  'table.columns.start': 'Début',
  'table.columns.end': 'Fin',
  'table.columns.startDate': 'Date',
  'table.columns.endDate': 'Date de fin',
  'table.columns.category': 'Catégorie',
  'table.columns.note': 'Note',
  'table.columns.none': 'Aucune',
  'table.columns.unnamed': 'Colonne {number, number}',
  'table.columns.example': 'Par exemple\u00a0: {example}',
  'table.columns.again': 'Choisir d’autres colonnes',
  'table.columns.missing': 'Choisissez une colonne.',

  'table.problem.notATable':
    'Ce fichier n’est ni un tableau ni une sauvegarde Sweephand. Exportez vos entrées en CSV et choisissez ce fichier.',
  'table.problem.noRows':
    'Ce fichier n’a aucune ligne. Exportez une période qui contient des entrées.',
  'table.problem.noStarts':
    'Ce tableau n’a pas d’heures de début comme 09:30, or il faut un début et une fin. Exportez un rapport détaillé avec les deux, ou ajoutez-les dans un tableur.',
  'table.problem.noEnds':
    'Ce tableau n’a pas d’heures de fin comme 17:30, or il faut un début et une fin. Exportez un rapport détaillé avec les deux, ou ajoutez-les dans un tableur.',
  'table.problem.noDates':
    'Ce tableau a des heures, mais aucune date lisible. Dans un tableur, donnez à chaque ligne une date comme 2027-01-31.',
  'table.problem.badStarts':
    'Aucun début n’est lisible\u00a0: la ligne {line} contient «\u00a0{text}\u00a0». Dans un tableur, écrivez les dates comme 2027-01-31 et les heures comme 09:30.',
  'table.problem.openQuote':
    'Un guillemet n’est pas fermé à la ligne {line}. Fermez-le ou retirez-le, puis choisissez à nouveau le fichier.',
  'table.problem.tooManyRows':
    'Ce tableau dépasse {rows, number} lignes. Exportez des périodes plus courtes et importez-les une à une.',
  'table.problem.tooManyCategories':
    'Ce tableau ajouterait plus de {categories, number} catégories. Vérifiez la colonne de la catégorie, ou importez une période plus courte.',
};
