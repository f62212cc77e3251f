export const tables = {
  'table.title': 'Importar registros',
  'table.fallbackCategory': 'Importados',
  'table.continue': 'Continuar',
  'table.rows.one': '{count, number} linha',
  'table.rows.other': '{count, number} linhas',

  'table.from.sweephand': 'Exportado do Sweephand',
  'table.from.simpleTimeTracker': 'Exportado do Simple Time Tracker',
  'table.from.toggl': 'Exportado do Toggl Track',
  'table.from.clockify': 'Exportado do Clockify',
  'table.from.aTimeLogger': 'Exportado do aTimeLogger',
  'table.from.timeTagger': 'Exportado do TimeTagger',
  'table.from.other': 'Uma tabela com as colunas que você escolheu',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'Novas no mostrador',
  'table.zone': 'Fuso horário',
  'table.zone.detail': 'O arquivo não indica nenhum, então vale o deste aparelho: {zone}',

  'table.leftOut': 'Fica de fora',
  'table.leftOut.badStart': 'Início ilegível',
  'table.leftOut.badEnd': 'Fim ilegível',
  'table.leftOut.backwards': 'Termina antes de começar',
  'table.leftOut.ancient': 'Antes do ano 2000',
  'table.leftOut.future': 'No futuro',
  'table.leftOut.tooShort': 'Menos de 3 minutos',
  'table.leftOut.repeated': 'Repete uma linha anterior',
  'table.leftOut.deleted': 'Excluído após outra importação',
  'table.leftOut.alreadyHere': 'Já está aqui',

  'table.kept': 'Entra, mas vale conferir',
  'table.kept.longName': 'Categoria encurtada para {nameLength, number} caracteres',
  'table.kept.longNote': 'Nota encurtada para {noteLength, number} caracteres',
  'table.kept.noCategory': 'Sem categoria: vai para “{name}”',
  'table.kept.badPlan': 'Tempo previsto ilegível: entra como não previsto',
  'table.kept.otherDuration': 'A duração não confere: valem o início e o fim',
  'table.kept.clockChange': 'Com o horário de verão, pode variar uma hora',
  'table.kept.mayLackPm': 'Termina no dia seguinte, mas talvez fosse à tarde',
  'table.kept.overADay': 'Mais de um dia',
  'table.kept.overlap': 'Conflita com outro registro',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': 'Que data é {text}?',
  'table.dateOrder.hint':
    'Ela está na linha {line}. Sua resposta vale para todas as datas do arquivo.',
  'table.dateOrder.chosen': 'Datas',
  'table.dateOrder.yearFirst': 'O ano vem primeiro',
  'table.dateOrder.dayFirst': 'O dia vem primeiro',
  'table.dateOrder.monthFirst': 'O mês vem primeiro',

  'table.person.question': 'Quais linhas são suas?',
  'table.person.hint': 'Este arquivo tem o tempo de várias pessoas.',
  'table.person.unnamed': 'Sem nome',
  'table.person.chosen': 'Pessoa',
  'table.person.more': 'Se você não está na lista, exporte só o seu tempo e escolha esse arquivo.',

  'table.columns.question': 'O que há em cada coluna?',
  'table.columns.hint': 'O Sweephand não conhece esta tabela. Confira as sugestões.',
  'table.columns.start': 'Início',
  'table.columns.end': 'Fim',
  'table.columns.startDate': 'Data',
  'table.columns.endDate': 'Data final',
  'table.columns.category': 'Categoria',
  'table.columns.note': 'Nota',
  'table.columns.none': 'Nenhuma',
  'table.columns.unnamed': 'Coluna {number, number}',
  'table.columns.example': 'Por exemplo: {example}',
  'table.columns.again': 'Escolher outras colunas',
  'table.columns.missing': 'Escolha uma coluna.',

  'table.problem.notATable':
    'O arquivo não é uma tabela nem um backup do Sweephand. Exporte seus registros em CSV e escolha esse arquivo.',
  'table.problem.noRows':
    'O arquivo não tem linhas. Exporte de novo, com um período que tenha registros.',
  'table.problem.noStarts':
    'A tabela não tem horários de início como 09:30, e um registro precisa de início e fim. Exporte um relatório detalhado com os dois ou adicione-os em uma planilha.',
  'table.problem.noEnds':
    'A tabela não tem horários de fim como 17:30, e um registro precisa de início e fim. Exporte um relatório detalhado com os dois ou adicione-os em uma planilha.',
  'table.problem.noDates':
    'A tabela tem horários, mas nenhuma data que o Sweephand consiga ler. Em uma planilha, dê a cada linha uma data como 2027-01-31.',
  'table.problem.badStarts':
    'Nenhum início pôde ser lido: a linha {line} tem “{text}”. Em uma planilha, escreva as datas como 2027-01-31 e os horários como 09:30.',
  'table.problem.openQuote':
    'Há aspas sem fechar na linha {line}. Feche ou remova as aspas e escolha o arquivo de novo.',
  'table.problem.tooManyRows':
    'A tabela tem mais de {rows, number} linhas. Exporte períodos menores e importe um de cada vez.',
  'table.problem.tooManyCategories':
    'A tabela adicionaria mais de {categories, number} categorias. Confira qual coluna tem a categoria ou importe um período menor.',
};
