export const insights = {
  'insights.usually': '计划{planned, length}的{name}通常要用{likely, length}',
  'insights.runsInto': '将占用下一项{duration, length}：{name}',
  'insights.runsThrough': '将没有时间留给{name}',
  'insights.ranInto': '占用了{name}的{duration, length}',
  'insights.startLate': '现在补上',
  'insights.startedLate': '{name}晚了{duration, length}开始',
  'insights.shift.question': '要将今天余下的日程推迟{duration, length}吗？',
  'insights.shift.accept': '推迟',
  'insights.shift.decline': '保持原计划',
  'insights.shift.done': '已将今天余下的日程推迟{duration, length}',
};
