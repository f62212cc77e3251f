export const settings = {
  'settings.general': '一般',
  'settings.reminders': 'リマインダー',
  'settings.data': 'データ',

  'settings.appearance': '外観',
  'appearance.light': 'ライト',
  'appearance.dark': 'ダーク',
  'appearance.system': 'システム',
  'appearance.hint': '「システム」はデバイスの設定に合わせて切り替わります。',

  'settings.language': '言語',
  'settings.language.system': 'システム',
  'settings.language.hint':
    'このデバイスにのみ適用されます。日付と数値はデバイスの地域に従います。',

  'settings.firstWeekday': '週の開始曜日',
  'settings.firstWeekday.hint':
    'すべてのデバイスの週間プランと統計に適用されます。予定や記録の日時は変わりません。',

  'settings.categories.none': 'ダイヤルに未設定',
  'settings.categories.onDial.other': 'ダイヤルに{count, number}件',
  'settings.categories.more.other': '{onDial}、ほか{count, number}件',

  'settings.sound': 'サウンド',
  'settings.sound.hint':
    'タップすると試聴できます。リマインダーは通知の音量で鳴り、消音モードでは鳴りません。',

  'settings.remindAtEnd': '終了予定の時刻',
  'settings.remindAtEnd.detail': '時間になったとき',
  'settings.remindBefore5': '5分前',
  'settings.remindBefore5.detail': 'そろそろ切り上げる合図に',
  'settings.remindOver30': '30分超過',
  'settings.remindOver30.detail': '止め忘れの防止に',
  'settings.remindOfPlan': '予定の開始時',
  'settings.remindOfPlan.detail': '未開始なら10分後にも通知',
  'settings.nextAt': '次回：{time}',

  'permission.blocked': '通知がオフのため、リマインダーはSweephandを開いている間だけ鳴ります。',
  'permission.blockedAndSilent': '通知がオフでサウンドも「無音」のため、リマインダーは届きません。',
  'permission.muted': '通知音がオフのため、リマインダーはSweephandを開いている間だけ鳴ります。',
  'permission.forPlan': '予定のリマインダーを受け取るには、通知を許可してください。',
  'permission.allow': '通知を許可',
  'permission.open': 'システム設定を開く',

  'settings.export': '読み込みと書き出し',
  'settings.export.detail': 'バックアップとCSVファイル',
  'settings.privacy': 'プライバシー',
  'settings.privacy.detail': '保存される内容と場所',

  'privacy.intro': 'Sweephandにはアカウント、広告、アクセス解析、トラッキングがありません。',
  'privacy.device.title': 'このデバイス内',
  'privacy.device.text':
    'カテゴリ、記録、メモ、プラン、設定はこのデバイスに保存されます。ほかのデバイスに記録がある場合に備え、削除したカテゴリの名前も残ります。デバイスのバックアップを使っている場合は、そこにも含まれます。アプリを削除するとデバイスから消去されます。',
  'privacy.sync.title': '同期をオンにした場合のみ',
  'privacy.sync.text':
    'オンにするまで、アプリは何も送信しません。オンにすると、同じデータが「同期」で指定したサーバーに送られ、キーを持つ人は誰でも閲覧・変更できます。サーバー上のコピーは「同期」から消去できます。',
  'privacy.server.title': '同期サーバーに伝わる情報',
  'privacy.server.text':
    'サーバーはデータを暗号化して保存し、キーは保管しません。ただし通信のたびにキーを受け取るため、エンドツーエンド暗号化ではありません。ネットワークアドレスと変更の日時も伝わります。',
  'privacy.outside.title': 'アプリの外',
  'privacy.outside.text':
    'リマインダーとウィジェットはデバイス内で作成されます。カテゴリ、時刻、予定のラベルはロック画面にも表示されますが、メモは表示されません。書き出したファイルやバックアップはメモを含み、暗号化されず、指定した送り先にだけ送られます。同期キーは含まれません。読み込むファイルはデバイス内で処理されます。',
};
