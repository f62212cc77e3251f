export const tables = {
  'table.title': 'Importar registros',
  'table.fallbackCategory': 'Importados',
  'table.continue': 'Continuar',
  'table.rows.one': '1 fila',
  'table.rows.other': '{count, number} filas',

  'table.from.sweephand': 'Exportado de Sweephand',
  'table.from.simpleTimeTracker': 'Exportado de Simple Time Tracker',
  'table.from.toggl': 'Exportado de Toggl Track',
  'table.from.clockify': 'Exportado de Clockify',
  'table.from.aTimeLogger': 'Exportado de aTimeLogger',
  'table.from.timeTagger': 'Exportado de TimeTagger',
  'table.from.other': 'Una tabla con las columnas que elegiste',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'Nuevas en la esfera',
  'table.zone': 'Zona horaria',
  'table.zone.detail':
    'El archivo no indica ninguna, así que se usa la de este dispositivo: {zone}',

  'table.leftOut': 'Se omite',
  'table.leftOut.badStart': 'Inicio ilegible',
  'table.leftOut.badEnd': 'Fin ilegible',
  'table.leftOut.backwards': 'Termina antes de empezar',
  'table.leftOut.ancient': 'Antes del año 2000',
  'table.leftOut.future': 'En el futuro',
  'table.leftOut.tooShort': 'Menos de 3 minutos',
  'table.leftOut.repeated': 'Repite una fila anterior',
  'table.leftOut.deleted': 'Eliminado tras otra importación',
  'table.leftOut.alreadyHere': 'Ya está aquí',

  'table.kept': 'Se añade, pero conviene revisarlo',
  'table.kept.longName': 'Categoría acortada a {nameLength, number} caracteres',
  'table.kept.longNote': 'Nota acortada a {noteLength, number} caracteres',
  'table.kept.noCategory': 'Sin categoría: se guarda en «{name}»',
  'table.kept.badPlan': 'Plan ilegible: se añade sin planificar',
  'table.kept.otherDuration': 'La duración no coincide: se usan el inicio y el fin',
  'table.kept.clockChange': 'Por el cambio de hora, puede variar una hora',
  'table.kept.mayLackPm': 'Termina al día siguiente, pero quizá era por la tarde',
  'table.kept.overADay': 'Más de un día',
  'table.kept.overlap': 'Se solapa con otro registro',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': '¿Qué fecha es {text}?',
  'table.dateOrder.hint':
    'Está en la línea {line}. Tu respuesta vale para todas las fechas del archivo.',
  'table.dateOrder.chosen': 'Fechas',
  'table.dateOrder.yearFirst': 'El año va primero',
  'table.dateOrder.dayFirst': 'El día va primero',
  'table.dateOrder.monthFirst': 'El mes va primero',

  'table.person.question': '¿Qué filas son tuyas?',
  'table.person.hint': 'Este archivo tiene tiempos de varias personas.',
  'table.person.unnamed': 'Sin nombre',
  'table.person.chosen': 'Persona',
  'table.person.more': 'Si no apareces, exporta solo tu tiempo y elige ese archivo.',

  'table.columns.question': '¿Qué hay en cada columna?',
  'table.columns.hint': 'Sweephand no conoce esta tabla. Revisa lo que propone.',
  'table.columns.start': 'Inicio',
  'table.columns.end': 'Fin',
  'table.columns.startDate': 'Fecha',
  'table.columns.endDate': 'Fecha de fin',
  'table.columns.category': 'Categoría',
  'table.columns.note': 'Nota',
  'table.columns.none': 'Ninguna',
  'table.columns.unnamed': 'Columna {number, number}',
  'table.columns.example': 'Por ejemplo: {example}',
  'table.columns.again': 'Elegir otras columnas',
  'table.columns.missing': 'Elige una columna.',

  'table.problem.notATable':
    'El archivo no es una tabla ni una copia de Sweephand. Exporta tus registros como CSV y elige ese.',
  'table.problem.noRows':
    'El archivo no tiene filas. Vuelve a exportarlo con un periodo que tenga registros.',
  'table.problem.noStarts':
    'La tabla no tiene horas de inicio como 09:30, y un registro necesita inicio y fin. Exporta un informe detallado con ambos o añádelas en una hoja de cálculo.',
  'table.problem.noEnds':
    'La tabla no tiene horas de fin como 17:30, y un registro necesita inicio y fin. Exporta un informe detallado con ambos o añádelas en una hoja de cálculo.',
  'table.problem.noDates':
    'La tabla tiene horas, pero no fechas que Sweephand pueda leer. En una hoja de cálculo, pon en cada fila una fecha como 2027-01-31.',
  'table.problem.badStarts':
    'No se puede leer ningún inicio: la línea {line} dice «{text}». En una hoja de cálculo, escribe las fechas como 2027-01-31 y las horas como 09:30.',
  'table.problem.openQuote':
    'Hay unas comillas sin cerrar en la línea {line}. Ciérralas o quítalas y vuelve a elegir el archivo.',
  'table.problem.tooManyRows':
    'La tabla tiene más de {rows, number} filas. Exporta periodos más cortos e impórtalos uno a uno.',
  'table.problem.tooManyCategories':
    'La tabla añadiría más de {categories, number} categorías. Revisa qué columna contiene la categoría o importa un periodo más corto.',
};
