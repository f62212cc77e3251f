export const settings = {
  'settings.general': 'Geral',
  'settings.reminders': 'Lembretes',
  'settings.data': 'Seus dados',

  'settings.appearance': 'Aparência',
  'appearance.light': 'Clara',
  'appearance.dark': 'Escura',
  'appearance.system': 'Sistema',
  'appearance.hint': '“Sistema” acompanha o modo claro ou escuro do aparelho.',

  'settings.language': 'Idioma',
  'settings.language.system': 'Sistema',
  'settings.language.hint': 'Vale só para este aparelho. Datas e números seguem a região dele.',

  'settings.firstWeekday': 'Início da semana',
  'settings.firstWeekday.hint':
    'Vale para o plano semanal e as estatísticas, em todos os seus aparelhos. Nada do que você planejou ou registrou muda de lugar.',

  'settings.categories.none': 'Nenhuma no mostrador',
  'settings.categories.onDial.one': '{count, number} no mostrador',
  'settings.categories.onDial.other': '{count, number} no mostrador',
  'settings.categories.more.one': '{onDial}, mais {count, number}',
  'settings.categories.more.other': '{onDial}, mais {count, number}',

  'settings.sound': 'Som',
  'settings.sound.hint':
    'Toque em um som para ouvir. Os lembretes usam o volume das notificações e não tocam no modo silencioso.',

  'settings.remindAtEnd': 'No fim previsto',
  'settings.remindAtEnd.detail': 'Quando o tempo acaba',
  'settings.remindBefore5': '5 minutos antes',
  'settings.remindBefore5.detail': 'Hora de ir encerrando',
  'settings.remindOver30': '30 minutos depois',
  'settings.remindOver30.detail': 'Caso você esqueça de parar',
  'settings.remindOfPlan': 'No início de uma atividade',
  'settings.remindOfPlan.detail': 'E 10 minutos depois, se não iniciada',
  'settings.nextAt': 'Próximo: {time}',

  'permission.blocked':
    'As notificações estão desativadas, então os lembretes só tocam com o Sweephand aberto.',
  'permission.blockedAndSilent':
    'As notificações estão desativadas e o som é “Silêncio”, então você não terá lembretes.',
  'permission.muted':
    'O som das notificações está desativado, então os lembretes só tocam com o Sweephand aberto.',
  'permission.forPlan': 'Para receber lembretes do seu plano, permita as notificações.',
  'permission.allow': 'Permitir notificações',
  'permission.open': 'Abrir ajustes do sistema',

  'settings.export': 'Importar e exportar',
  'settings.export.detail': 'Backups e arquivos CSV',
  'settings.privacy': 'Privacidade',
  'settings.privacy.detail': 'O que é guardado e onde',

  'privacy.intro': 'O Sweephand não tem conta, anúncios, análise de uso nem rastreamento.',
  'privacy.device.title': 'Neste aparelho',
  'privacy.device.text':
    'Suas categorias, registros, notas, planos e ajustes ficam guardados aqui. O nome de uma categoria excluída também, caso outro aparelho tenha registros dela. O backup do seu celular os inclui, se você o usa. Ao apagar o app, eles são removidos do aparelho.',
  'privacy.sync.title': 'Só se você ativar a sincronização',
  'privacy.sync.text':
    'Até lá, o app não envia nada. Com ela ativada, os mesmos dados vão para o servidor indicado em Sincronização, e quem tiver sua chave pode lê-los e alterá-los. Lá você pode apagar a cópia do servidor.',
  'privacy.server.title': 'O que o servidor vê',
  'privacy.server.text':
    'Ele guarda seus dados criptografados e não fica com sua chave. Mas a recebe a cada solicitação, então não é criptografia de ponta a ponta. Ele também vê seu endereço de rede e quando você faz alterações.',
  'privacy.outside.title': 'Fora do app',
  'privacy.outside.text':
    'Lembretes e widgets são gerados no aparelho. Eles mostram a categoria, os horários e o título da atividade, inclusive na tela de bloqueio, mas nunca uma nota. Exportações e backups incluem as notas, não são criptografados e só vão para onde você enviar. Nunca contêm sua chave. Os arquivos importados são lidos no aparelho.',
};
