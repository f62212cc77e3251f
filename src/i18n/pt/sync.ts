export const sync = {
  'sync.title': 'Sincronização',
  'sync.off': 'Desativada',
  'sync.erased': 'Desativada: a cópia do servidor foi apagada',
  'sync.on': 'Ativada',
  'sync.lastSynced': 'Última vez: {time}',
  'sync.unavailable': 'Indisponível: {cause}',
  'sync.unavailableAndWaiting.one': 'Indisponível: {cause}; {count, number} alteração pendente',
  'sync.unavailableAndWaiting.other': 'Indisponível: {cause}; {count, number} alterações pendentes',
  'sync.waiting.one': '{count, number} alteração pendente',
  'sync.waiting.other': '{count, number} alterações pendentes',
  'sync.sending': 'Enviando {done, number} de {total, number}',
  'sync.receiving': 'Recebendo: {done, number} até agora',
  'sync.progress': 'Progresso da sincronização',

  'sync.about.off':
    'Seus registros estão só neste aparelho. Ative a sincronização para ter o mesmo histórico em todos. Não há conta: uma chave os conecta.',
  'sync.about.paused':
    'Nada sai deste aparelho. Ative a sincronização de novo e ele fica em dia com os outros.',
  'sync.about.erased':
    'Essa chave não funciona mais. Os registros deste aparelho continuam aqui, e ativar a sincronização cria uma nova chave.',
  'sync.about.on': 'As alterações vão para todos os aparelhos que têm sua chave.',
  'sync.about.empty':
    'Esta chave ainda não tem registros. Se você esperava algum, confira o endereço do servidor abaixo.',
  'sync.about.restore':
    'Que bom ter você de volta. Este aparelho ainda tem a chave dos seus registros.',
  'sync.about.busy': 'Enquanto isso, você pode continuar usando o Sweephand.',

  'sync.cause.unreachable': 'sem conexão com o servidor',
  'sync.cause.slow': 'o servidor demora demais para responder',
  'sync.cause.busy': 'o servidor está ocupado',
  'sync.cause.serverFault': 'o servidor está com problema',
  'sync.cause.keyRefused': 'o servidor recusou a chave',
  'sync.cause.serverFull': 'o servidor não tem espaço para outra chave',
  'sync.cause.notAServer': 'nenhum servidor de sincronização responde neste endereço',
  'sync.cause.keyMissing': 'este aparelho precisa da sua chave',
  'sync.cause.keyLocked': 'não é possível ler a chave agora',
  'sync.cause.noAddress': 'nenhum servidor definido',
  'sync.cause.unexpected': 'algo deu errado',

  'sync.advice.wait': 'Tudo está seguro neste aparelho, e o Sweephand continua tentando.',
  'sync.advice.address': 'Tudo está seguro neste aparelho. Confira o endereço do servidor abaixo.',
  'sync.advice.full':
    'Tudo está seguro neste aparelho. Peça espaço a quem administra o servidor ou escolha outro abaixo.',
  'sync.advice.key':
    'Seus registros estão aqui, mas a chave não, como acontece em um celular restaurado. Digite-a para continuar.',

  'sync.turnOn': 'Ativar sincronização',
  'sync.turnOff': 'Desativar sincronização',
  'sync.now': 'Sincronizar agora',
  'sync.keyLocked': 'O armazenamento seguro do aparelho não respondeu. Tente de novo.',

  'sync.refused.one':
    'O servidor recusou {count, number} alteração. Ela está segura neste aparelho.',
  'sync.refused.other':
    'O servidor recusou {count, number} alterações. Elas estão seguras neste aparelho.',
  'sync.keyFull.one':
    'Seu espaço no servidor está cheio, então {count, number} alteração está só neste aparelho. Peça mais a quem o administra.',
  'sync.keyFull.other':
    'Seu espaço no servidor está cheio, então {count, number} alterações estão só neste aparelho. Peça mais a quem o administra.',
  'sync.unread.one':
    '{count, number} item de outro aparelho não pode ser exibido. Ele fica guardado e pode aparecer ao atualizar o Sweephand.',
  'sync.unread.other':
    '{count, number} itens de outro aparelho não podem ser exibidos. Eles ficam guardados e podem aparecer ao atualizar o Sweephand.',

  'sync.key.title': 'Sua chave',
  'sync.key.about':
    'No outro aparelho, escolha “Conectar com chave” e digite-a. Guarde uma cópia em local privado: quem a tiver pode ler seus registros, e uma chave perdida não pode ser recuperada.',
  'sync.key.fingerprint':
    'Identificador {fingerprint}. Ele indica sua chave para quem administra o servidor e pode ser compartilhado sem risco.',
  'sync.key.show': 'Mostrar chave',
  'sync.key.hide': 'Ocultar chave',
  'sync.key.copy': 'Copiar chave',
  'sync.key.copied': 'Chave copiada',
  'sync.key.notCopied': 'A chave não foi copiada. Anote-a.',
  'sync.key.field': 'Chave',
  'sync.key.empty': 'Digite a chave do seu outro aparelho.',
  'sync.key.tooShort': 'A chave está curta demais. Deve ter 28 letras e números.',
  'sync.key.tooLong': 'A chave está longa demais. Deve ter 28 letras e números.',
  'sync.key.typo': 'A chave tem um erro de digitação',

  'sync.join.title': 'Conectar com chave',
  'sync.join.hint': 'Ela está em Ajustes, no seu outro aparelho.',
  'sync.join.about': 'Os registros deste aparelho são mantidos e também sincronizados.',
  'sync.join.erased': 'Essa chave não funciona mais: a cópia dela no servidor foi apagada.',
  'sync.join.failed': 'Não foi possível conectar: {cause}. Nada mudou.',
  'sync.join.confirm': 'Conectar',
  'sync.join.enter': 'Digitar sua chave',
  'sync.join.another': 'Conectar com outra chave',
  'sync.replace.title': 'Substituir a chave deste aparelho?',
  'sync.replace.text':
    'Este aparelho esquece a chave atual e deixa de sincronizar com os que a usam. Seus registros são mantidos.',
  'sync.replace.confirm': 'Substituir',
  'sync.newKey.action': 'Criar nova chave',
  'sync.newKey.title': 'Criar nova chave?',
  'sync.newKey.text':
    'Seus registros são mantidos. Os outros aparelhos vão precisar da nova chave para voltar a sincronizar com este.',
  'sync.newKey.confirm': 'Criar chave',

  'sync.restore.title': 'Restaurar seus registros',
  'sync.restore.hint': 'Confira se este é o servidor que você usava.',
  'sync.restore.action': 'Restaurar seus registros',
  'sync.restore.confirm': 'Restaurar',
  'sync.fresh.action': 'Começar do zero',
  'sync.fresh.title': 'Esquecer a chave antiga?',
  'sync.fresh.text':
    'Seus registros antigos ficam no servidor, mas você vai precisar de outra cópia da chave para recuperá-los.',
  'sync.fresh.confirm': 'Esquecer chave',

  'sync.server.title': 'Servidor',
  'sync.server.about':
    'O servidor é o computador que passa os registros entre seus aparelhos. Ele guarda nomes e notas criptografados, mas pode lê-los ao sincronizar, então use um de confiança.',
  'sync.address.field': 'Endereço do servidor',
  'sync.address.none': 'Não definido',
  'sync.address.hint': 'Peça o endereço a quem o administra.',
  'sync.address.rule': 'Somente HTTPS',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': 'Usar o servidor padrão',
  'sync.address.erased': 'Sua chave não funciona mais lá: a cópia dela foi apagada.',
  'sync.address.empty': 'Digite o endereço do servidor.',
  'sync.address.unreadable': 'Digite um endereço como sync.example.com.',
  'sync.address.insecure': 'Use um endereço que comece com https:// para proteger sua chave.',

  'sync.erase.action': 'Apagar a cópia do servidor',
  'sync.erase.title': 'Apagar a cópia do servidor?',
  'sync.erase.text':
    'A sincronização será desativada em todos os seus aparelhos, e esta chave deixará de funcionar para sempre. Cada aparelho mantém seus registros.',
  'sync.erase.confirm': 'Apagar',
  'sync.erase.unconfirmed': 'A cópia ainda pode estar lá: {cause}. Tente de novo.',

  'sync.former.title': 'Apagar a cópia antiga?',
  'sync.former.text':
    'O que você sincronizou antes ainda está em {host}. Se você apagar, os aparelhos que ainda usam essa cópia param de sincronizar e mantêm seus registros.',
  'sync.former.failed': 'Ela ainda pode estar em {host}: {cause}.',
  'sync.former.keep': 'Manter',
  'sync.copy.erased': 'A cópia em {host} foi apagada',
  'sync.copy.absent': 'Não havia cópia em {host}',
  'sync.copy.inUse': 'Nada foi apagado: os dois endereços levam ao mesmo servidor',

  'sync.lostTimer':
    'Outro aparelho iniciou um timer, então a sessão de {name} foi encerrada [à|às] {time}.',
  'sync.lostTimer.tooShort':
    'Outro aparelho iniciou um timer, então a sessão de {name} foi encerrada. Menos de 3 minutos: não registrado.',
  'sync.lostTimer.view': 'Ver o registro',
  'sync.replacedNote': 'Outro aparelho substituiu a nota que você digitou aqui: “{note}”',
  'sync.replacedNote.add': 'Adicionar de volta',
};
