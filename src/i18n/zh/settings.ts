export const settings = {
  'settings.general': '通用',
  'settings.reminders': '提醒',
  'settings.data': '你的数据',

  'settings.appearance': '外观',
  'appearance.light': '浅色',
  'appearance.dark': '深色',
  'appearance.system': '跟随系统',
  'appearance.hint': '“跟随系统”会随设备切换浅色或深色。',

  'settings.language': '语言',
  'settings.language.system': '跟随系统',
  'settings.language.hint': '此设置仅用于本机。日期和数字格式跟随设备的地区。',

  'settings.firstWeekday': '每周起始日',
  'settings.firstWeekday.hint': '用于你所有设备上的周计划和统计，已有的日程和记录不会移动。',

  'settings.categories.none': '表盘上没有分类',
  'settings.categories.onDial.other': '表盘上有{count, number}个',
  'settings.categories.more.other': '{onDial}，另有{count, number}个',

  'settings.sound': '提示音',
  'settings.sound.hint': '轻点即可试听。提醒使用通知音量，静音模式下不会响铃。',

  'settings.remindAtEnd': '计划结束时',
  'settings.remindAtEnd.detail': '时间到了就提醒',
  'settings.remindBefore5': '提前5分钟',
  'settings.remindBefore5.detail': '该收尾了',
  'settings.remindOver30': '超时30分钟',
  'settings.remindOver30.detail': '以防忘记停止',
  'settings.remindOfPlan': '日程开始时',
  'settings.remindOfPlan.detail': '若未开始，10分钟后再提醒',
  'settings.nextAt': '下次：{time}',

  'permission.blocked': '通知已关闭，提醒只在Sweephand打开时响铃。',
  'permission.blockedAndSilent': '通知已关闭，且提示音为“无声”，你将收不到任何提醒。',
  'permission.muted': '通知声音已关闭，提醒只在Sweephand打开时响铃。',
  'permission.forPlan': '要接收日程提醒，请允许通知。',
  'permission.allow': '允许通知',
  'permission.open': '打开系统设置',

  'settings.export': '导入与导出',
  'settings.export.detail': '备份和CSV文件',
  'settings.privacy': '隐私',
  'settings.privacy.detail': '存了什么，存在哪里',

  'privacy.intro': 'Sweephand没有账号、广告、数据分析或跟踪。',
  'privacy.device.title': '在本机上',
  'privacy.device.text':
    '你的分类、记录、备注、计划和设置都存储在本机。已删除分类的名称也会保留，以防其他设备上还有它的记录。如果你使用手机自带的备份，其中也会包含这些数据。删除应用会将它们从设备上移除。',
  'privacy.sync.title': '仅在开启同步后',
  'privacy.sync.text':
    '在此之前，应用不会发送任何数据。开启后，这些数据会发送到“同步”中指定的服务器，任何持有你密钥的人都能读取和修改。你可以在那里抹掉服务器上的副本。',
  'privacy.server.title': '同步服务器能看到什么',
  'privacy.server.text':
    '服务器会加密存储你的数据，且不保留密钥。但每次请求都会带上密钥，因此这不是端到端加密。它还能看到你的网络地址和做出更改的时间。',
  'privacy.outside.title': '在应用之外',
  'privacy.outside.text':
    '提醒和小组件在本机生成，会显示分类、时间和日程标题（包括在锁定屏幕上），但从不显示备注。导出文件和备份包含备注，未经加密，只会发往你指定的位置，且绝不包含同步密钥。导入的文件只在本机读取。',
};
