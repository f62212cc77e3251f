export const charts = {
  'chart.hideList': 'Liste ausblenden',
  'chart.moreCategories': 'Weitere Kategorien',

  'rangeSheet.oneDate': 'Zu Datum springen',
  'rangeSheet.twoDates': 'Zeitraum wählen',
  'rangeSheet.toOneDate': 'Ein Datum',
  'rangeSheet.toTwoDates': 'Von–bis',
  'rangeSheet.all': 'Alles',
  'rangeSheet.pickOne': 'Wähle einen Tag oder unten einen Zeitraum.',
  'rangeSheet.pickFirst': 'Wähle den ersten Tag.',
  'rangeSheet.pickLast': 'Ab {date}. Wähle den letzten Tag.',

  'dayChart.title': 'Nach Stunden',
  'dayChart.list': 'Tag als Liste',
  'dayChart.lane.planned': 'Plan',
  'dayChart.lane.lived': 'Ist',
  'dayChart.inPlan': '{duration, length} im Wochenplan',
  'dayChart.noPlan': 'Nichts im Wochenplan',
  'dayChart.hint': 'Tippe auf einen Block, um seine Zeiten zu sehen.',
  'dayChart.summary': 'Tagesverlauf. {planned, length} im Wochenplan, {actual, length} erfasst.',

  'trend.title.day': 'Nach Tagen',
  'trend.title.month': 'Nach Monaten',
  'trend.title.year': 'Nach Jahren',
  'trend.list.day': 'Tage als Liste',
  'trend.list.month': 'Monate als Liste',
  'trend.list.year': 'Jahre als Liste',
  'trend.summary.day':
    'Nach Tagen, insgesamt {total, length}. Tag mit der meisten Zeit: {when}, {most, length}.',
  'trend.summary.month':
    'Nach Monaten, insgesamt {total, length}. Monat mit der meisten Zeit: {when}, {most, length}.',
  'trend.summary.year':
    'Nach Jahren, insgesamt {total, length}. Jahr mit der meisten Zeit: {when}, {most, length}.',
  'trend.average': 'Im Schnitt {duration, length} pro Tag',
  'trend.hint': 'Tippe für Details auf einen Balken und noch einmal zum Öffnen.',
  'trend.target': 'Ziel',
  'trend.more.one': '1 weitere',
  'trend.more.other': '{count, number} weitere',

  'when.title': 'Wann',
  'when.list': 'Wochentage als Liste',
  'when.peak': 'Meist von {start} bis {end}',
  'when.summary': 'Verteilung über die Woche. Meist am {weekday} von {start} bis {end}.',

  'leftOut.open': 'Ausblenden\u00a0…',
  'leftOut.title': 'In der Statistik zeigen',
  'leftOut.hint': 'Schalte eine Kategorie aus, um sie auszublenden. Ihre Einträge bleiben.',
  'leftOut.done': 'Fertig',
  'leftOut.change': 'Ändern',
  'leftOut.named': 'Ohne {name}',
  'leftOut.counted.one': '1 Kategorie ausgeblendet',
  'leftOut.counted.other': '{count, number} Kategorien ausgeblendet',
};
