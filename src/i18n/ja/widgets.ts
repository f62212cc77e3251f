export const widgets = {
  'widgets.idle': 'タイマーなし・タップで設定',
  'widgets.time.planned': '{time}まで',
  'widgets.time.over': '{time}から超過',
  'widgets.channel': '実行中のタイマー',
  'widgets.channel.about': 'タイマーの実行中に、活動と終了予定を表示します。',
};
