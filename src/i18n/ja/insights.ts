export const insights = {
  'insights.usually': '{planned, length}の{name}は、ふだん{likely, length}かかります',
  'insights.runsInto': '{name}に{duration, length}食い込みます',
  'insights.runsThrough': '{name}の時間がなくなります',
  'insights.ranInto': '{name}に{duration, length}食い込みました',
  'insights.startLate': '遅れて開始',
  'insights.startedLate': '{name}を{duration, length}遅れて開始しました',
  'insights.shift.question': '今日の残りの予定を{duration, length}遅らせますか？',
  'insights.shift.accept': '遅らせる',
  'insights.shift.decline': 'そのまま',
  'insights.shift.done': '今日の残りの予定を{duration, length}遅らせました',
};
