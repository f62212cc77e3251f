export const files = {
  'files.title': 'Arquivos',
  'files.records.one': '{count, number} registro',
  'files.records.other': '{count, number} registros',
  'files.planItems.one': '{count, number} atividade',
  'files.planItems.other': '{count, number} atividades',
  'files.categories.one': '{count, number} categoria',
  'files.categories.other': '{count, number} categorias',
  'files.timers': 'um timer em andamento',
  'files.settings': 'ajustes',

  'export.share': 'Compartilhar CSV',
  'export.nothingStarts': 'Nenhum registro começa neste período.',
  'export.failed': 'O compartilhamento não abriu.',
  'export.notWritten': 'Não foi possível criar o arquivo. Libere espaço.',
  'export.progress': 'Criando o arquivo: {percent, number}%',
  'export.group': 'Exportar',
  'export.about':
    'Um arquivo CSV com a categoria, os horários reais e previstos e a nota de cada registro.',
  'export.range': 'Período',
  'export.range.month': 'Mês',
  'export.range.year': 'Ano',
  'export.range.all': 'Tudo',
  'export.range.custom': 'Datas',
  'export.first': 'Primeiro dia',
  'export.first.chosen': 'De {date}',
  'export.last': 'Último dia',
  'export.last.chosen': 'Até {date}',

  'backup.group': 'Backup',
  'backup.about':
    'Um arquivo com todas as categorias, registros, atividades e ajustes. Sua chave de sincronização nunca vai nele.',
  'backup.action': 'Fazer backup de tudo',
  'backup.tooLarge':
    'É demais para um só backup. Use a sincronização ou exporte um ano de cada vez.',
  'backup.never': 'Nenhum backup feito neste aparelho',
  'backup.last.today': 'Último: hoje [à|às] {time}',
  'backup.last': 'Último: {date}',

  'import.group': 'Importar',
  'import.about':
    'Um backup do Sweephand ou um CSV de outro app. Você vê antes o que será adicionado.',
  'import.choose': 'Escolher arquivo',
  'import.firstLaunch': 'Importar arquivo',
  'import.action': 'Importar',
  'import.reading': 'Lendo o arquivo',
  'import.importing': 'Importando',
  'import.undoing': 'Desfazendo a importação',
  'import.unchanged': 'Nada muda até você tocar em Importar.',
  'import.willAdd': 'Será adicionado',
  'import.nothing': 'Nada',
  'import.lines.one': 'Linha {lines}',
  'import.lines.other': 'Linhas {lines}',
  'import.linesAndMore.one': 'Linhas {lines} e mais {count, number}',
  'import.linesAndMore.other': 'Linhas {lines} e mais {count, number}',
  'import.done': 'Importado',
  'import.done.records.one': '{count, number} registro importado',
  'import.done.records.other': '{count, number} registros importados',
  'import.done.hint': 'Você pode desfazer aqui até o Sweephand ser fechado.',
  'import.undo': 'Desfazer importação',
  'import.undone': 'A importação foi desfeita.',
  'import.undone.partly':
    'A importação foi desfeita, exceto o que depois foi alterado, usado ou recebido pela sincronização.',

  'import.problem.tooLarge':
    'O arquivo tem mais de {megabytes, number} MB. Exporte períodos menores e importe um de cada vez.',
  'import.problem.unreadable':
    'O arquivo não abriu. Se estiver na nuvem, baixe-o e escolha de novo.',
  'import.problem.notText':
    'O arquivo não é texto UTF-8. Abra em um app de planilhas, salve como “CSV UTF-8” e escolha o novo arquivo.',

  'restore.title': 'Restaurar backup',
  'restore.made': 'Feito em {date} [à|às] {time}',
  'restore.empty': 'Está vazio',
  'restore.updated': 'Será atualizado',
  'restore.alreadyHere': 'Já está aqui',
  'restore.damaged': 'Ignorado por estar danificado',
  'restore.missing': 'O arquivo está incompleto',
  'restore.missing.detail.one':
    'Falta {count, number} item. Se você tiver outra cópia, importe-a também.',
  'restore.missing.detail.other':
    'Faltam {count, number} itens. Se você tiver outra cópia, importe-a também.',
  'restore.unknown': 'Mantido, mas não exibido',
  'restore.unknown.detail.one':
    '{count, number} item que esta versão não consegue ler. Uma atualização pode exibi-lo.',
  'restore.unknown.detail.other':
    '{count, number} itens que esta versão não consegue ler. Uma atualização pode exibi-los.',
  'restore.deleted': 'Excluído depois do backup',
  'restore.deleted.leave': 'Não restaurar',
  'restore.deleted.bringBack': 'Restaurar',
  'restore.problem.newerBackup':
    'Este backup é de uma versão mais nova do Sweephand. Atualize o app e escolha-o de novo.',
  'restore.problem.damagedBackup':
    'A primeira linha deste backup está danificada. Escolha outra cópia.',
  'restore.problem.tooManyRows':
    'Este backup tem mais de {rows, number} linhas. Use a sincronização para levar tudo isso a outro aparelho.',
};
