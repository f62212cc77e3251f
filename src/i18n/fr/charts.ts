export const charts = {
  'chart.hideList': 'Masquer la liste',
  'chart.moreCategories': 'Plus de catégories',

  'rangeSheet.oneDate': 'Aller à une date',
  'rangeSheet.twoDates': 'Entre deux dates',
  'rangeSheet.toOneDate': 'Une date',
  'rangeSheet.toTwoDates': 'Deux dates',
  'rangeSheet.all': 'Tout',
  'rangeSheet.pickOne': 'Choisissez un jour, ou une période ci-dessous.',
  'rangeSheet.pickFirst': 'Choisissez le premier jour.',
  'rangeSheet.pickLast': 'À partir du {date}. Choisissez le dernier jour.',

  'dayChart.title': 'Heure par heure',
  'dayChart.list': 'Détail de la journée',
  'dayChart.lane.planned': 'Prévu',
  'dayChart.lane.lived': 'Réel',
  'dayChart.inPlan': '{duration, length} au planning',
  'dayChart.noPlan': 'Rien au planning',
  'dayChart.hint': 'Touchez un bloc pour voir ses horaires.',
  'dayChart.summary':
    'La journée heure par heure. Au planning\u00a0: {planned, length}. Enregistré\u00a0: {actual, length}.',

  'trend.title.day': 'Jour par jour',
  'trend.title.month': 'Mois par mois',
  'trend.title.year': 'Année par année',
  'trend.list.day': 'Liste des jours',
  'trend.list.month': 'Liste des mois',
  'trend.list.year': 'Liste des années',
  'trend.summary.day':
    'Jour par jour, {total, length} au total. Jour le plus rempli\u00a0: {when}, {most, length}.',
  'trend.summary.month':
    'Mois par mois, {total, length} au total. Mois le plus rempli\u00a0: {when}, {most, length}.',
  'trend.summary.year':
    'Année par année, {total, length} au total. Année la plus remplie\u00a0: {when}, {most, length}.',
  'trend.average': '{duration, length} par jour en moyenne',
  'trend.hint': 'Touchez une barre pour la voir, puis à nouveau pour l’ouvrir.',
  'trend.target': 'Objectif',
  'trend.more.one': '{count, number} autre',
  'trend.more.other': '{count, number} autres',

  'when.title': 'Quand',
  'when.list': 'Jours de la semaine',
  'when.peak': 'Surtout de {start} à {end}',
  'when.summary': 'Répartition dans la semaine. Surtout le {weekday}, de {start} à {end}.',

  'leftOut.open': 'Exclure…',
  'leftOut.title': 'Catégories affichées',
  'leftOut.hint': 'Désactivez une catégorie pour l’exclure. Ses entrées sont conservées.',
  'leftOut.done': 'Terminé',
  'leftOut.change': 'Modifier',
  'leftOut.named': 'Sans {name}',
  'leftOut.counted.one': '{count, number} catégorie exclue',
  'leftOut.counted.other': '{count, number} catégories exclues',
};
