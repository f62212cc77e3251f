export const settings = {
  'settings.general': 'General',
  'settings.reminders': 'Recordatorios',
  'settings.data': 'Tus datos',

  'settings.appearance': 'Aspecto',
  'appearance.light': 'Claro',
  'appearance.dark': 'Oscuro',
  'appearance.system': 'Sistema',
  'appearance.hint': '«Sistema» cambia entre claro y oscuro con tu dispositivo.',

  'settings.language': 'Idioma',
  'settings.language.system': 'Sistema',
  'settings.language.hint':
    'Solo se aplica a este dispositivo. Las fechas y los números siguen su región.',

  'settings.firstWeekday': 'Inicio de la semana',
  'settings.firstWeekday.hint':
    'Se aplica al plan semanal y a las estadísticas en todos tus dispositivos. Nada de lo previsto o registrado se mueve.',

  'settings.categories.none': 'Ninguna en la esfera',
  'settings.categories.onDial.one': '1 en la esfera',
  'settings.categories.onDial.other': '{count, number} en la esfera',
  'settings.categories.more.one': '{onDial}, 1 más',
  'settings.categories.more.other': '{onDial}, {count, number} más',

  'settings.sound': 'Sonido',
  'settings.sound.hint':
    'Toca un sonido para oírlo. Los recordatorios usan el volumen de las notificaciones y no suenan en modo silencio.',

  'settings.remindAtEnd': 'Al llegar al fin previsto',
  'settings.remindAtEnd.detail': 'Cuando se acaba el tiempo',
  'settings.remindBefore5': '5 minutos antes',
  'settings.remindBefore5.detail': 'Para ir terminando',
  'settings.remindOver30': '30 minutos después',
  'settings.remindOver30.detail': 'Por si olvidas detenerlo',
  'settings.remindOfPlan': 'Al empezar una actividad',
  'settings.remindOfPlan.detail': 'Y a los 10 minutos, si no la inicias',
  'settings.nextAt': 'Próximo: {time}',

  'permission.blocked':
    'Las notificaciones están desactivadas: los recordatorios solo suenan con la app abierta.',
  'permission.blockedAndSilent':
    'Las notificaciones están desactivadas y el sonido es «Silencio»: no recibirás recordatorios.',
  'permission.muted':
    'El sonido de las notificaciones está desactivado: los recordatorios solo suenan con la app abierta.',
  'permission.forPlan': 'Para recibir recordatorios de tu plan, permite las notificaciones.',
  'permission.allow': 'Permitir notificaciones',
  'permission.open': 'Abrir ajustes del sistema',

  'settings.export': 'Importar y exportar',
  'settings.export.detail': 'Copias de seguridad y archivos CSV',
  'settings.privacy': 'Privacidad',
  'settings.privacy.detail': 'Qué se guarda y dónde',

  'privacy.intro': 'Sweephand no tiene cuentas, anuncios, analíticas ni rastreo.',
  'privacy.device.title': 'En este dispositivo',
  'privacy.device.text':
    'Aquí se guardan tus categorías, registros, notas, planes y ajustes. También el nombre de una categoría eliminada, por si otro dispositivo aún la usa. La copia de seguridad de tu teléfono los incluye, si la usas. Al eliminar la app, se borran del dispositivo.',
  'privacy.sync.title': 'Solo si activas la sincronización',
  'privacy.sync.text':
    'Hasta entonces, la app no envía nada. Al activarla, esos mismos datos van al servidor indicado en Sincronización, y quien tenga tu clave puede leerlos y cambiarlos. Allí puedes borrar la copia del servidor.',
  'privacy.server.title': 'Qué ve el servidor',
  'privacy.server.text':
    'Guarda tus datos cifrados y no conserva tu clave. Sí la recibe con cada solicitud, por lo que no es un cifrado de extremo a extremo. También ve tu dirección de red y cuándo haces cambios.',
  'privacy.outside.title': 'Fuera de la app',
  'privacy.outside.text':
    'Los recordatorios y widgets se crean en el dispositivo. Muestran la categoría, sus horas y el título de la actividad, también en la pantalla de bloqueo, pero nunca una nota. Las exportaciones y copias de seguridad incluyen las notas, no van cifradas y solo llegan adonde las envíes. Nunca contienen tu clave. Los archivos que importas se leen en el dispositivo.',
};
