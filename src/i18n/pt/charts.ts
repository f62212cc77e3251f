export const charts = {
  'chart.hideList': 'Ocultar lista',
  'chart.moreCategories': 'Mais categorias',

  'rangeSheet.oneDate': 'Ir para uma data',
  'rangeSheet.twoDates': 'Entre duas datas',
  'rangeSheet.toOneDate': 'Uma data',
  'rangeSheet.toTwoDates': 'Duas datas',
  'rangeSheet.all': 'Tudo',
  'rangeSheet.pickOne': 'Escolha um dia ou, abaixo, um período maior.',
  'rangeSheet.pickFirst': 'Escolha o primeiro dia.',
  'rangeSheet.pickLast': 'Desde {date}. Escolha o último dia.',

  'dayChart.title': 'Hora a hora',
  'dayChart.list': 'Listar o dia',
  'dayChart.lane.planned': 'Plano',
  'dayChart.lane.lived': 'Real',
  'dayChart.inPlan': '{duration, length} no plano semanal',
  'dayChart.noPlan': 'Nada no plano semanal',
  'dayChart.hint': 'Toque em um bloco para ver os horários.',
  'dayChart.summary':
    'O dia hora a hora. No plano semanal: {planned, length}. Registrado: {actual, length}.',

  'trend.title.day': 'Dia a dia',
  'trend.title.month': 'Mês a mês',
  'trend.title.year': 'Ano a ano',
  'trend.list.day': 'Listar os dias',
  'trend.list.month': 'Listar os meses',
  'trend.list.year': 'Listar os anos',
  'trend.summary.day':
    'Dia a dia, {total, length} no total. O dia mais cheio: {when}, {most, length}.',
  'trend.summary.month':
    'Mês a mês, {total, length} no total. O mês mais cheio: {when}, {most, length}.',
  'trend.summary.year':
    'Ano a ano, {total, length} no total. O ano mais cheio: {when}, {most, length}.',
  'trend.average': 'Média de {duration, length} por dia',
  'trend.hint': 'Toque em uma barra para ver e de novo para abrir.',
  'trend.target': 'Meta',
  'trend.more.one': 'mais {count, number}',
  'trend.more.other': 'mais {count, number}',

  'when.title': 'Quando',
  'when.list': 'Listar dias da semana',
  'when.peak': 'Pico [da|das] {start} [à|às] {end}',
  'when.summary':
    'Quando acontece na semana. Dia principal: {weekday}, [da|das] {start} [à|às] {end}.',

  'leftOut.open': 'Ocultar…',
  'leftOut.title': 'Mostrar em Estatísticas',
  'leftOut.hint': 'Desative uma categoria para ocultá-la. Os registros são mantidos.',
  'leftOut.done': 'Concluir',
  'leftOut.change': 'Alterar',
  'leftOut.named': 'Sem {name}',
  'leftOut.counted.one': '{count, number} categoria oculta',
  'leftOut.counted.other': '{count, number} categorias ocultas',
};
