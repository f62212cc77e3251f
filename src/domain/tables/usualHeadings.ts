const inEachLanguage = (...lists: string[]): string[] => lists.flatMap((list) => list.split(', '));

/**
 * What timesheets call their columns, best first. A file may be in any of the app's languages, and
 * Clockify translates its headings too.
 */
export const USUAL_HEADINGS = {
  category: inEachLanguage(
    'category, activity, activity name, project, subject, job, type, task',
    'kategorie, aktivität, projekt, tätigkeit, fach, betreff, aufgabe',
    'categoría, actividad, proyecto, asignatura, asunto, tarea',
    'catégorie, activité, projet, matière, objet, tâche',
    'categoria, atividade, projeto, matéria, assunto, tarefa',
    'カテゴリ, カテゴリー, 活動, プロジェクト, 科目, 件名, タスク',
    '类别, 分类, 活动, 项目, 主题, 任务',
  ),
  startDate: inEachLanguage(
    'start date, date, day',
    'startdatum, datum',
    'fecha de inicio, fecha',
    'date de début',
    'data de início, data',
    '開始日, 日付',
    '开始日期, 日期',
  ),
  start: inEachLanguage(
    'start, start time, started, from, begin, clock in',
    'startzeit, beginn, von, kommen',
    'hora de inicio, inicio, desde, entrada',
    'heure de début, début, arrivée',
    'hora de início, início',
    '開始時刻, 開始時間, 開始, 出勤',
    '开始时间, 开始, 上班时间',
  ),
  endDate: inEachLanguage(
    'end date, stop date',
    'enddatum',
    'fecha de finalización, fecha de fin',
    'date de fin',
    'data de término, data final',
    '終了日',
    '结束日期',
  ),
  end: inEachLanguage(
    'end, end time, ended, to, until, stop, stop time, finish, clock out',
    'endzeit, ende, bis, gehen',
    'hora de finalización, hora de fin, fin, hasta, salida',
    'heure de fin, départ',
    'hora de término, término, fim, saída',
    '終了時刻, 終了時間, 終了, 退勤',
    '结束时间, 结束, 下班时间',
  ),
  note: inEachLanguage(
    'note, notes, description, comment, comments, remarks',
    'notiz, beschreibung, kommentar, bemerkung',
    'nota, notas, descripción, comentario, observaciones',
    'commentaire, remarque',
    'descrição, comentário, observações',
    'メモ, 説明, 備考',
    '备注, 描述',
  ),
  person: inEachLanguage(
    'user, username, member, person, employee',
    'benutzer, mitarbeiter',
    'usuario, empleado',
    'utilisateur, employé, salarié',
    'usuário, funcionário',
    'ユーザー, 従業員, 氏名',
    '用户, 员工, 姓名',
  ),
  duration: inEachLanguage(
    'duration',
    'dauer, dauer h',
    'duración, duración h',
    'durée, durée h',
    'duração, duração h',
    '所要時間',
    '时长',
  ),
};
