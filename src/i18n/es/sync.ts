export const sync = {
  'sync.title': 'Sincronización',
  'sync.off': 'Desactivada',
  'sync.erased': 'Desactivada: se borró la copia del servidor',
  'sync.on': 'Activada',
  'sync.lastSynced': 'Última vez: {time}',
  'sync.unavailable': 'No disponible: {cause}',
  'sync.unavailableAndWaiting.one': 'No disponible: {cause}; 1 cambio pendiente',
  'sync.unavailableAndWaiting.other': 'No disponible: {cause}; {count, number} cambios pendientes',
  'sync.waiting.one': '1 cambio pendiente',
  'sync.waiting.other': '{count, number} cambios pendientes',
  'sync.sending': 'Enviando {done, number} de {total, number}',
  'sync.receiving': 'Recibiendo: {done, number} hasta ahora',
  'sync.progress': 'Progreso de la sincronización',

  'sync.about.off':
    'Tus registros solo están en este dispositivo. Activa la sincronización para tener el mismo historial en todos. No hay cuenta: los une una clave.',
  'sync.about.paused':
    'Nada sale de este dispositivo. Si vuelves a activar la sincronización, se pondrá al día con los demás.',
  'sync.about.erased':
    'Esa clave ya no funciona. Los registros de este dispositivo siguen aquí, y al activar la sincronización se creará una clave nueva.',
  'sync.about.on': 'Los cambios llegan a todos los dispositivos que tengan tu clave.',
  'sync.about.empty':
    'Esta clave aún no tiene registros. Si esperabas alguno, revisa abajo la dirección del servidor.',
  'sync.about.restore':
    'Hola de nuevo. Este dispositivo aún tiene la clave de tus registros sincronizados.',
  'sync.about.busy': 'Mientras tanto, puedes seguir usando Sweephand.',

  'sync.cause.unreachable': 'no hay conexión con el servidor',
  'sync.cause.slow': 'el servidor tarda demasiado',
  'sync.cause.busy': 'el servidor está ocupado',
  'sync.cause.serverFault': 'el servidor tiene un problema',
  'sync.cause.keyRefused': 'el servidor rechazó la clave',
  'sync.cause.serverFull': 'el servidor no tiene espacio para otra clave',
  'sync.cause.notAServer': 'ningún servidor de sincronización responde en esta dirección',
  'sync.cause.keyMissing': 'este dispositivo necesita tu clave',
  'sync.cause.keyLocked': 'ahora no se puede leer la clave',
  'sync.cause.noAddress': 'no hay servidor configurado',
  'sync.cause.unexpected': 'algo salió mal',

  'sync.advice.wait': 'Todo está a salvo en este dispositivo, y Sweephand sigue intentándolo.',
  'sync.advice.address':
    'Todo está a salvo en este dispositivo. Revisa abajo la dirección del servidor.',
  'sync.advice.full':
    'Todo está a salvo en este dispositivo. Pide espacio a quien administre el servidor o elige otro abajo.',
  'sync.advice.key':
    'Tus registros están aquí, pero su clave no, como pasa al restaurar un teléfono. Escríbela para continuar.',

  'sync.turnOn': 'Activar sincronización',
  'sync.turnOff': 'Desactivar sincronización',
  'sync.now': 'Sincronizar ahora',
  'sync.keyLocked': 'El almacenamiento seguro del dispositivo no respondió. Inténtalo de nuevo.',

  'sync.refused.one': 'El servidor rechazó 1 cambio. Está a salvo en este dispositivo.',
  'sync.refused.other':
    'El servidor rechazó {count, number} cambios. Están a salvo en este dispositivo.',
  'sync.keyFull.one':
    'Tu espacio en el servidor está lleno, así que 1 cambio solo está en este dispositivo. Pide más a quien lo administre.',
  'sync.keyFull.other':
    'Tu espacio en el servidor está lleno, así que {count, number} cambios solo están en este dispositivo. Pide más a quien lo administre.',
  'sync.unread.one':
    'No se puede mostrar 1 elemento de otro dispositivo. Se conserva y quizá aparezca al actualizar Sweephand.',
  'sync.unread.other':
    'No se pueden mostrar {count, number} elementos de otro dispositivo. Se conservan y quizá aparezcan al actualizar Sweephand.',

  'sync.key.title': 'Tu clave',
  'sync.key.about':
    'En tu otro dispositivo, elige «Vincular con una clave» y escríbela. Guarda una copia en un lugar privado: quien la tenga puede leer tus registros, y una clave perdida no se recupera.',
  'sync.key.fingerprint':
    'Huella {fingerprint}. Identifica tu clave ante quien administre el servidor y se puede compartir sin riesgo.',
  'sync.key.show': 'Mostrar clave',
  'sync.key.hide': 'Ocultar clave',
  'sync.key.copy': 'Copiar clave',
  'sync.key.copied': 'Clave copiada',
  'sync.key.notCopied': 'No se pudo copiar la clave. Anótala.',
  'sync.key.field': 'Clave',
  'sync.key.empty': 'Escribe la clave de tu otro dispositivo.',
  'sync.key.tooShort': 'La clave es demasiado corta. Debe tener 28 letras y números.',
  'sync.key.tooLong': 'La clave es demasiado larga. Debe tener 28 letras y números.',
  'sync.key.typo': 'La clave tiene un error',

  'sync.join.title': 'Vincular con una clave',
  'sync.join.hint': 'Está en los Ajustes de tu otro dispositivo.',
  'sync.join.about': 'Los registros de este dispositivo se conservan y también se sincronizan.',
  'sync.join.erased': 'Esa clave ya no funciona: se borró su copia del servidor.',
  'sync.join.failed': 'No se pudo vincular: {cause}. No ha cambiado nada.',
  'sync.join.confirm': 'Vincular',
  'sync.join.enter': 'Escribir tu clave',
  'sync.join.another': 'Vincular con otra clave',
  'sync.replace.title': '¿Reemplazar la clave de este dispositivo?',
  'sync.replace.text':
    'Este dispositivo olvidará su clave actual y dejará de sincronizarse con los que la usen. Tus registros se conservan.',
  'sync.replace.confirm': 'Reemplazar',
  'sync.newKey.action': 'Crear una clave nueva',
  'sync.newKey.title': '¿Crear una clave nueva?',
  'sync.newKey.text':
    'Tus registros se conservan. Tus otros dispositivos necesitarán la clave nueva para volver a sincronizarse con este.',
  'sync.newKey.confirm': 'Crear clave',

  'sync.restore.title': 'Restaurar tus registros',
  'sync.restore.hint': 'Comprueba que es el servidor que usabas antes.',
  'sync.restore.action': 'Restaurar tus registros',
  'sync.restore.confirm': 'Restaurar',
  'sync.fresh.action': 'Empezar de cero',
  'sync.fresh.title': '¿Olvidar tu clave anterior?',
  'sync.fresh.text':
    'Tus registros anteriores siguen en el servidor, pero necesitarás otra copia de la clave para recuperarlos.',
  'sync.fresh.confirm': 'Olvidar clave',

  'sync.server.title': 'Servidor',
  'sync.server.about':
    'El servidor es el equipo que pasa los registros entre tus dispositivos. Guarda los nombres y las notas cifrados, pero puede leerlos al sincronizar, así que usa uno de confianza.',
  'sync.address.field': 'Dirección del servidor',
  'sync.address.none': 'Sin configurar',
  'sync.address.hint': 'Pide la dirección a quien lo administre.',
  'sync.address.rule': 'Solo HTTPS',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': 'Usar el servidor estándar',
  'sync.address.erased': 'Tu clave ya no funciona allí: se borró su copia.',
  'sync.address.empty': 'Escribe la dirección del servidor.',
  'sync.address.unreadable': 'Escribe una dirección como sync.example.com.',
  'sync.address.insecure': 'Usa una dirección que empiece por https:// para proteger tu clave.',

  'sync.erase.action': 'Borrar la copia del servidor',
  'sync.erase.title': '¿Borrar la copia del servidor?',
  'sync.erase.text':
    'La sincronización se desactivará en todos tus dispositivos y esta clave dejará de funcionar para siempre. Cada dispositivo conserva sus registros.',
  'sync.erase.confirm': 'Borrar',
  'sync.erase.unconfirmed': 'Puede que la copia siga allí: {cause}. Inténtalo de nuevo.',

  'sync.former.title': '¿Borrar la copia anterior?',
  'sync.former.text':
    'Lo que sincronizaste antes sigue en {host}. Si lo borras, los dispositivos que aún usen esa copia dejarán de sincronizarse y conservarán sus registros.',
  'sync.former.failed': 'Puede que siga en {host}: {cause}.',
  'sync.former.keep': 'Conservar',
  'sync.copy.erased': 'Se borró la copia en {host}',
  'sync.copy.absent': 'No había ninguna copia en {host}',
  'sync.copy.inUse': 'No se borró nada: ambas direcciones llevan al mismo servidor',

  'sync.lostTimer':
    'Otro dispositivo inició un temporizador, así que {name} se detuvo [a la|a las] {time}.',
  'sync.lostTimer.tooShort':
    'Otro dispositivo inició un temporizador, así que se detuvo {name}. Menos de 3 minutos: no se registró.',
  'sync.lostTimer.view': 'Ver el registro',
  'sync.replacedNote': 'Otro dispositivo reemplazó la nota que escribiste aquí: «{note}»',
  'sync.replacedNote.add': 'Volver a añadirla',
};
