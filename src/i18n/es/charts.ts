export const charts = {
  'chart.hideList': 'Ocultar lista',
  'chart.moreCategories': 'Más categorías',

  'rangeSheet.oneDate': 'Ir a una fecha',
  'rangeSheet.twoDates': 'Entre dos fechas',
  'rangeSheet.toOneDate': 'Una fecha',
  'rangeSheet.toTwoDates': 'Dos fechas',
  'rangeSheet.all': 'Todo',
  'rangeSheet.pickOne': 'Elige un día o, abajo, un periodo más largo.',
  'rangeSheet.pickFirst': 'Elige el primer día.',
  'rangeSheet.pickLast': 'Desde el {date}. Elige el último día.',

  'dayChart.title': 'Hora a hora',
  'dayChart.list': 'Ver el día en lista',
  'dayChart.lane.planned': 'Plan',
  'dayChart.lane.lived': 'Real',
  'dayChart.inPlan': '{duration, length} en tu plan semanal',
  'dayChart.noPlan': 'Nada en tu plan semanal',
  'dayChart.hint': 'Toca un bloque para ver sus horas.',
  'dayChart.summary':
    'El día hora a hora. En tu plan semanal: {planned, length}. Registrado: {actual, length}.',

  'trend.title.day': 'Día a día',
  'trend.title.month': 'Mes a mes',
  'trend.title.year': 'Año a año',
  'trend.list.day': 'Ver lista de días',
  'trend.list.month': 'Ver lista de meses',
  'trend.list.year': 'Ver lista de años',
  'trend.summary.day':
    'Día a día, {total, length} en total. El día con más tiempo: {when}, {most, length}.',
  'trend.summary.month':
    'Mes a mes, {total, length} en total. El mes con más tiempo: {when}, {most, length}.',
  'trend.summary.year':
    'Año a año, {total, length} en total. El año con más tiempo: {when}, {most, length}.',
  'trend.average': 'Promedio de {duration, length} al día',
  'trend.hint': 'Toca una barra para verla y otra vez para abrirla.',
  'trend.target': 'Objetivo',
  'trend.more.one': '1 más',
  'trend.more.other': '{count, number} más',

  'when.title': 'Cuándo',
  'when.list': 'Ver días de la semana',
  'when.peak': 'Sobre todo de {start} a {end}',
  'when.summary': 'Cuándo ocurre en la semana. Día principal: {weekday}, de {start} a {end}.',

  'leftOut.open': 'Excluir…',
  'leftOut.title': 'Mostrar en Estadísticas',
  'leftOut.hint': 'Desactiva una categoría para excluirla. Sus registros se conservan.',
  'leftOut.done': 'Listo',
  'leftOut.change': 'Cambiar',
  'leftOut.named': 'Sin {name}',
  'leftOut.counted.one': '1 categoría excluida',
  'leftOut.counted.other': '{count, number} categorías excluidas',
};
