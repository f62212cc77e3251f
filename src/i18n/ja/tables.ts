export const tables = {
  'table.title': '記録を読み込む',
  'table.fallbackCategory': '読み込んだ記録',
  'table.continue': '次へ',
  'table.rows.other': '{count, number}行',

  'table.from.sweephand': 'Sweephandのデータ',
  'table.from.simpleTimeTracker': 'Simple Time Trackerのデータ',
  'table.from.toggl': 'Toggl Trackのデータ',
  'table.from.clockify': 'Clockifyのデータ',
  'table.from.aTimeLogger': 'aTimeLoggerのデータ',
  'table.from.timeTagger': 'TimeTaggerのデータ',
  'table.from.other': '列を指定した表',
  'table.added': '{contents}\n{dates}',
  'table.onRings': 'ダイヤルに追加',
  'table.zone': 'タイムゾーン',
  'table.zone.detail': 'ファイルに指定がないため、このデバイスの設定を使います：{zone}',

  'table.leftOut': '除外',
  'table.leftOut.badStart': '開始を読み取れない',
  'table.leftOut.badEnd': '終了を読み取れない',
  'table.leftOut.backwards': '終了が開始より前',
  'table.leftOut.ancient': '2000年より前',
  'table.leftOut.future': '未来の日時',
  'table.leftOut.tooShort': '3分未満',
  'table.leftOut.repeated': '前の行と同じ内容',
  'table.leftOut.deleted': '以前の読み込み後に削除済み',
  'table.leftOut.alreadyHere': '登録済み',

  'table.kept': '追加しますが要確認',
  'table.kept.longName': 'カテゴリ名を{nameLength, number}文字に短縮',
  'table.kept.longNote': 'メモを{noteLength, number}文字に短縮',
  'table.kept.noCategory': 'カテゴリがないため「{name}」に分類',
  'table.kept.badPlan': '予定を読み取れないため予定なしで追加',
  'table.kept.otherDuration': '長さが一致しないため開始と終了を使用',
  'table.kept.clockChange': '夏時間の切り替えで1時間ずれている可能性あり',
  'table.kept.mayLackPm': '翌日に終了（当日の午後の可能性あり）',
  'table.kept.overADay': '1日を超える長さ',
  'table.kept.overlap': 'ほかの記録と重複',
  'table.reason.detail': '{rows} · {lines}',

  'table.dateOrder.question': '{text}はどの日付ですか？',
  'table.dateOrder.hint': '{line}行目の日付です。回答はファイル内のすべての日付に適用されます。',
  'table.dateOrder.chosen': '日付の形式',
  'table.dateOrder.yearFirst': '年が先',
  'table.dateOrder.dayFirst': '日が先',
  'table.dateOrder.monthFirst': '月が先',

  'table.person.question': 'あなたの記録はどれですか？',
  'table.person.hint': 'このファイルには複数の人の記録があります。',
  'table.person.unnamed': '名前なし',
  'table.person.chosen': '対象の人',
  'table.person.more': '一覧にない場合は、自分の記録だけを書き出して選び直してください。',

  'table.columns.question': '各列の内容を選んでください',
  'table.columns.hint': '列の内容を推測しました。正しいか確認してください。',
  'table.columns.start': '開始',
  'table.columns.end': '終了',
  'table.columns.startDate': '日付',
  'table.columns.endDate': '終了日',
  'table.columns.category': 'カテゴリ',
  'table.columns.note': 'メモ',
  'table.columns.none': 'なし',
  'table.columns.unnamed': '{number, number}列目',
  'table.columns.example': '例：{example}',
  'table.columns.again': '列を選び直す',
  'table.columns.missing': '列を選んでください。',

  'table.problem.notATable':
    '表でもSweephandのバックアップでもありません。記録をCSVで書き出し、そのファイルを選んでください。',
  'table.problem.noRows': 'ファイルに行がありません。記録のある期間で書き出し直してください。',
  'table.problem.noStarts':
    'この表には09:30のような開始時刻がありません。記録には開始と終了が必要です。両方を含む詳細レポートを書き出すか、表計算アプリで追加してください。',
  'table.problem.noEnds':
    'この表には17:30のような終了時刻がありません。記録には開始と終了が必要です。両方を含む詳細レポートを書き出すか、表計算アプリで追加してください。',
  'table.problem.noDates':
    '時刻はありますが、読み取れる日付がありません。表計算アプリで各行に2027-01-31のような日付を入れてください。',
  'table.problem.badStarts':
    '開始を読み取れません。{line}行目は「{text}」です。表計算アプリで日付を2027-01-31、時刻を09:30の形式にしてください。',
  'table.problem.openQuote':
    '{line}行目の引用符が閉じていません。閉じるか削除して、ファイルを選び直してください。',
  'table.problem.tooManyRows':
    '表が{rows, number}行を超えています。期間を分けて書き出し、1つずつ読み込んでください。',
  'table.problem.tooManyCategories':
    '追加されるカテゴリが{categories, number}件を超えます。カテゴリの列を確認するか、期間を短くしてください。',
};
