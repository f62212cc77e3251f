export const insights = {
  'insights.usually': '{name}：{planned, length}は通常{likely, length}',
  'insights.runsInto': '次の予定に{duration, length}食い込みます：{name}',
  'insights.runsThrough': '次の予定の時間がなくなります：{name}',
  'insights.ranInto': '{name}に{duration, length}食い込みました',
  'insights.startLate': '遅れて開始',
  'insights.startedLate': '{name}を{duration, length}遅れで開始',
  'insights.shift.question': '今日の残りを{duration, length}遅らせますか？',
  'insights.shift.accept': '遅らせる',
  'insights.shift.decline': 'そのまま',
  'insights.shift.done': '今日の残りの予定を{duration, length}遅らせました',
};
