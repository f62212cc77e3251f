export const files = {
  'files.title': 'Archivos',
  'files.records.one': '1 registro',
  'files.records.other': '{count, number} registros',
  'files.planItems.one': '1 actividad',
  'files.planItems.other': '{count, number} actividades',
  'files.categories.one': '1 categoría',
  'files.categories.other': '{count, number} categorías',
  'files.timers': 'un temporizador en curso',
  'files.settings': 'ajustes',

  'export.share': 'Compartir como CSV',
  'export.nothingStarts': 'Ningún registro empieza en este periodo.',
  'export.failed': 'No se pudo compartir.',
  'export.notWritten': 'No se pudo crear el archivo. Libera espacio.',
  'export.progress': 'Creando el archivo: {percent, number}\u00a0%',
  'export.group': 'Exportar',
  'export.about':
    'Un archivo CSV con la categoría, las horas reales y previstas y la nota de cada registro.',
  'export.range': 'Periodo',
  'export.range.month': 'Mes',
  'export.range.year': 'Año',
  'export.range.all': 'Todo',
  'export.range.custom': 'Fechas',
  'export.first': 'Primer día',
  'export.first.chosen': 'Del {date}',
  'export.last': 'Último día',
  'export.last.chosen': 'Al {date}',

  'backup.group': 'Copia de seguridad',
  'backup.about':
    'Un archivo con todas tus categorías, registros, actividades y ajustes. Nunca incluye tu clave de sincronización.',
  'backup.action': 'Crear copia de todo',
  'backup.tooLarge':
    'Es demasiado para una sola copia. Usa la sincronización o exporta año por año.',
  'backup.never': 'Aún no se ha creado ninguna en este dispositivo',
  'backup.last.today': 'Última copia: hoy [a la|a las] {time}',
  'backup.last': 'Última copia: {date}',

  'import.group': 'Importar',
  'import.about': 'Una copia de Sweephand o un CSV de otra app. Antes verás qué se añade.',
  'import.choose': 'Elegir archivo',
  'import.firstLaunch': 'Importar un archivo',
  'import.action': 'Importar',
  'import.reading': 'Leyendo el archivo',
  'import.importing': 'Importando',
  'import.undoing': 'Deshaciendo la importación',
  'import.unchanged': 'Nada cambia hasta que toques Importar.',
  'import.willAdd': 'Se añadirá',
  'import.nothing': 'Nada',
  'import.lines.one': 'Línea {lines}',
  'import.lines.other': 'Líneas {lines}',
  'import.linesAndMore.one': 'Líneas {lines} y 1 más',
  'import.linesAndMore.other': 'Líneas {lines} y {count, number} más',
  'import.done': 'Importado',
  'import.done.records.one': '1 registro importado',
  'import.done.records.other': '{count, number} registros importados',
  'import.done.hint': 'Puedes deshacerlo aquí hasta que se cierre Sweephand.',
  'import.undo': 'Deshacer importación',
  'import.undone': 'Se deshizo la importación.',
  'import.undone.partly':
    'Se deshizo la importación, salvo lo que después cambió, se usó o llegó por sincronización.',

  'import.problem.tooLarge':
    'El archivo supera los {megabytes, number} MB. Exporta periodos más cortos e impórtalos uno a uno.',
  'import.problem.unreadable':
    'No se pudo abrir el archivo. Si está en la nube, descárgalo y vuelve a elegirlo.',
  'import.problem.notText':
    'El archivo no es texto UTF-8. Ábrelo en una hoja de cálculo, guárdalo como «CSV UTF-8» y elige ese.',

  'restore.title': 'Restaurar una copia',
  'restore.made': 'Creada el {date} [a la|a las] {time}',
  'restore.empty': 'Está vacía',
  'restore.updated': 'Se actualizará',
  'restore.alreadyHere': 'Ya está aquí',
  'restore.damaged': 'Omitido por estar dañado',
  'restore.missing': 'El archivo está incompleto',
  'restore.missing.detail.one': 'Falta 1 elemento. Si tienes otra copia, impórtala también.',
  'restore.missing.detail.other':
    'Faltan {count, number} elementos. Si tienes otra copia, impórtala también.',
  'restore.unknown': 'Se conserva, pero no se muestra',
  'restore.unknown.detail.one':
    '1 elemento que esta versión no puede leer. Quizá aparezca al actualizar.',
  'restore.unknown.detail.other':
    '{count, number} elementos que esta versión no puede leer. Quizá aparezcan al actualizar.',
  'restore.deleted': 'Eliminado después de la copia',
  'restore.deleted.leave': 'No recuperar',
  'restore.deleted.bringBack': 'Recuperar',
  'restore.problem.newerBackup':
    'Esta copia es de una versión más reciente de Sweephand. Actualiza la app y vuelve a elegirla.',
  'restore.problem.damagedBackup': 'La primera línea de esta copia está dañada. Elige otra copia.',
  'restore.problem.tooManyRows':
    'Esta copia tiene más de {rows, number} filas. Usa la sincronización para pasar tantos datos a otro dispositivo.',
};
