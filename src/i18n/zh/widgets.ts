export const widgets = {
  'widgets.idle': '暂无计时，轻点安排',
  'widgets.time.planned': '{time}结束',
  'widgets.time.over': '{time}起超时',
  'widgets.channel': '进行中的计时',
  'widgets.channel.about': '计时期间显示当前活动及其计划结束时间。',
};
