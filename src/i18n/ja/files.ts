export const files = {
  'files.title': 'ファイル',
  'files.records.other': '記録{count, number}件',
  'files.planItems.other': '予定{count, number}件',
  'files.categories.other': 'カテゴリ{count, number}件',
  'files.timers': '実行中のタイマー',
  'files.settings': '設定',

  'export.share': 'CSVで共有',
  'export.nothingStarts': 'この期間に始まる記録はありません。',
  'export.failed': '共有を開けませんでした。',
  'export.notWritten': 'ファイルを作成できませんでした。空き容量を増やしてください。',
  'export.progress': 'ファイルを作成中：{percent, number}%',
  'export.group': '書き出し',
  'export.about': '各記録のカテゴリ、実績と予定の時刻、メモを含むCSVファイルです。',
  'export.range': '期間',
  'export.range.month': '月',
  'export.range.year': '年',
  'export.range.all': 'すべて',
  'export.range.custom': '指定',
  'export.first': '開始日',
  'export.first.chosen': '{date}から',
  'export.last': '終了日',
  'export.last.chosen': '{date}まで',

  'backup.group': 'バックアップ',
  'backup.about': 'カテゴリ、記録、予定、設定を1つのファイルにまとめます。同期キーは含まれません。',
  'backup.action': 'すべてバックアップ',
  'backup.tooLarge': '1つのバックアップに収まりません。同期を使うか、1年ずつ書き出してください。',
  'backup.never': 'このデバイスではまだ作成していません',
  'backup.last.today': '前回：今日 {time}',
  'backup.last': '前回：{date}',

  'import.group': '読み込み',
  'import.about':
    'Sweephandのバックアップや、ほかのアプリのCSVファイルに対応しています。追加される内容は事前に確認できます。',
  'import.choose': 'ファイルを選択',
  'import.firstLaunch': 'ファイルを読み込む',
  'import.action': '読み込む',
  'import.reading': 'ファイルを確認中',
  'import.importing': '読み込み中',
  'import.undoing': '読み込みを取り消し中',
  'import.unchanged': '「読み込む」をタップするまで変更されません。',
  'import.willAdd': '追加される内容',
  'import.nothing': 'なし',
  'import.lines.other': '{lines}行目',
  'import.linesAndMore.other': '{lines}行目、ほか{count, number}行',
  'import.done': '読み込み完了',
  'import.done.records.other': '{count, number}件の記録を読み込みました',
  'import.done.hint': 'Sweephandを終了するまでは、ここで取り消せます。',
  'import.undo': '読み込みを取り消す',
  'import.undone': '読み込みを取り消しました。',
  'import.undone.partly':
    'その後に変更・使用されたものと同期で届いたものを除き、読み込みを取り消しました。',

  'import.problem.tooLarge':
    'ファイルが{megabytes, number} MBを超えています。期間を分けて書き出し、1つずつ読み込んでください。',
  'import.problem.unreadable':
    'ファイルを開けませんでした。クラウド上にある場合は、ダウンロードしてから選び直してください。',
  'import.problem.notText':
    'UTF-8のテキストではありません。表計算アプリで「CSV UTF-8」として保存し、そのファイルを選んでください。',

  'restore.title': 'バックアップを復元',
  'restore.made': '{date} {time}に作成',
  'restore.empty': '内容がありません',
  'restore.updated': '更新される内容',
  'restore.alreadyHere': '登録済み',
  'restore.damaged': '破損のため除外',
  'restore.missing': 'ファイルが途中で切れています',
  'restore.missing.detail.other':
    '{count, number}件が欠けています。別のコピーがあれば、それも読み込んでください。',
  'restore.unknown': '保持（表示はされません）',
  'restore.unknown.detail.other':
    'このバージョンでは読めない項目が{count, number}件あります。アップデートで表示される場合があります。',
  'restore.deleted': 'バックアップ後に削除',
  'restore.deleted.leave': '削除したまま',
  'restore.deleted.bringBack': '復元する',
  'restore.problem.newerBackup':
    '新しいバージョンのSweephandで作成されたバックアップです。アップデートしてから選び直してください。',
  'restore.problem.damagedBackup':
    'バックアップの1行目が破損しています。別のコピーを選んでください。',
  'restore.problem.tooManyRows':
    'バックアップが{rows, number}行を超えています。この量を別のデバイスに移すには同期を使ってください。',
};
