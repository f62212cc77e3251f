export const sync = {
  'sync.title': '同期',
  'sync.off': 'オフ',
  'sync.erased': 'オフ（サーバー上のコピーは消去済み）',
  'sync.on': 'オン',
  'sync.lastSynced': '最終同期：{time}',
  'sync.unavailable': '同期できません：{cause}',
  'sync.unavailableAndWaiting.other': '同期できません：{cause}（未送信{count, number}件）',
  'sync.waiting.other': '未送信の変更{count, number}件',
  'sync.sending': '送信中：{done, number}/{total, number}',
  'sync.receiving': '受信中：{done, number}件',
  'sync.progress': '同期の進行状況',

  'sync.about.off':
    '記録はこのデバイスにだけ保存されています。同期をオンにすると、複数のデバイスで同じ履歴を使えます。アカウントは不要で、キーでつなぎます。',
  'sync.about.paused':
    'このデバイスからは何も送信されません。同期をオンに戻すと、ほかのデバイスとの差分が反映されます。',
  'sync.about.erased':
    'このキーは使えなくなりました。このデバイスの記録は残っており、同期をオンにすると新しいキーが作成されます。',
  'sync.about.on': '変更は同じキーを持つすべてのデバイスに届きます。',
  'sync.about.empty':
    'このキーにはまだ記録がありません。あるはずの場合は、下のサーバーアドレスを確認してください。',
  'sync.about.restore': 'おかえりなさい。同期した記録のキーがこのデバイスに残っています。',
  'sync.about.busy': 'この間もSweephandを使えます。',

  'sync.cause.unreachable': 'サーバーに接続できません',
  'sync.cause.slow': 'サーバーの応答が遅すぎます',
  'sync.cause.busy': 'サーバーが混み合っています',
  'sync.cause.serverFault': 'サーバーに問題があります',
  'sync.cause.keyRefused': 'サーバーがキーを拒否しました',
  'sync.cause.serverFull': 'サーバーにキーを追加する空きがありません',
  'sync.cause.notAServer': 'このアドレスに同期サーバーがありません',
  'sync.cause.keyMissing': 'このデバイスにキーが必要です',
  'sync.cause.keyLocked': '現在キーを読み取れません',
  'sync.cause.noAddress': 'サーバーが未設定です',
  'sync.cause.unexpected': '問題が発生しました',

  'sync.advice.wait': 'データはこのデバイスに保存されています。自動で再試行します。',
  'sync.advice.address':
    'データはこのデバイスに保存されています。下のサーバーアドレスを確認してください。',
  'sync.advice.full':
    'データはこのデバイスに保存されています。サーバーの管理者に空きを作ってもらうか、下で別のサーバーを選んでください。',
  'sync.advice.key':
    '記録はありますが、キーがありません。デバイスの復元後などに起こります。続けるにはキーを入力してください。',

  'sync.turnOn': '同期をオンにする',
  'sync.turnOff': '同期をオフにする',
  'sync.now': '今すぐ同期',
  'sync.keyLocked': 'デバイスの安全な保管領域が応答しません。もう一度お試しください。',

  'sync.refused.other':
    'サーバーが{count, number}件の変更を拒否しました。このデバイスには保存されています。',
  'sync.keyFull.other':
    'サーバーの容量がいっぱいのため、{count, number}件の変更はこのデバイスにだけあります。管理者に容量の追加を依頼してください。',
  'sync.unread.other':
    'ほかのデバイスからの{count, number}件を表示できません。データは保持されており、Sweephandのアップデートで表示される場合があります。',

  'sync.key.title': '同期キー',
  'sync.key.about':
    '別のデバイスで「キーで接続」を選び、このキーを入力します。控えは安全な場所に保管してください。キーがあれば誰でも記録を閲覧でき、紛失すると復元できません。',
  'sync.key.fingerprint':
    'フィンガープリントは{fingerprint}です。サーバーの管理者がキーを識別するためのもので、伝えても安全です。',
  'sync.key.show': 'キーを表示',
  'sync.key.hide': 'キーを隠す',
  'sync.key.copy': 'キーをコピー',
  'sync.key.copied': 'キーをコピーしました',
  'sync.key.notCopied': 'キーをコピーできませんでした。書き留めてください。',
  'sync.key.field': 'キー',
  'sync.key.empty': '別のデバイスのキーを入力してください。',
  'sync.key.tooShort': 'キーが短すぎます。英数字28文字です。',
  'sync.key.tooLong': 'キーが長すぎます。英数字28文字です。',
  'sync.key.typo': 'キーに入力ミスがあります',

  'sync.join.title': 'キーで接続',
  'sync.join.hint': 'キーは別のデバイスの「設定」で確認できます。',
  'sync.join.about': 'このデバイスの記録も残り、一緒に同期されます。',
  'sync.join.erased': 'サーバー上のコピーが消去されたため、このキーは使えません。',
  'sync.join.failed': '接続に失敗しました：{cause}。何も変更されていません。',
  'sync.join.confirm': '接続',
  'sync.join.enter': 'キーを入力',
  'sync.join.another': '別のキーで接続',
  'sync.replace.title': 'このデバイスのキーを置き換えますか？',
  'sync.replace.text':
    '現在のキーをこのデバイスから削除し、そのキーを使うデバイスとの同期を停止します。記録は残ります。',
  'sync.replace.confirm': '置き換える',
  'sync.newKey.action': '新しいキーを作成',
  'sync.newKey.title': '新しいキーを作成しますか？',
  'sync.newKey.text':
    '記録は残ります。再び同期するには、ほかのデバイスに新しいキーを入力する必要があります。',
  'sync.newKey.confirm': 'キーを作成',

  'sync.restore.title': '記録を復元',
  'sync.restore.hint': '以前使っていたサーバーか確認してください。',
  'sync.restore.action': '記録を復元',
  'sync.restore.confirm': '復元',
  'sync.fresh.action': '新しく始める',
  'sync.fresh.title': '以前のキーを削除しますか？',
  'sync.fresh.text': '以前の記録はサーバーに残りますが、取り戻すにはキーの控えが必要です。',
  'sync.fresh.confirm': 'キーを削除',

  'sync.server.title': 'サーバー',
  'sync.server.about':
    'サーバーは、デバイス間で記録を受け渡すコンピュータです。名前とメモは暗号化して保存されますが、同期中は読み取れるため、信頼できるサーバーを使ってください。',
  'sync.address.field': 'サーバーアドレス',
  'sync.address.none': '未設定',
  'sync.address.hint': '同期サーバーの管理者に確認してください。',
  'sync.address.rule': 'HTTPSのみ',
  'sync.address.example': 'https://sync.example.com',
  'sync.address.useSuggested': '標準のサーバーを使う',
  'sync.address.erased': 'コピーが消去されたため、そのサーバーではこのキーを使えません。',
  'sync.address.empty': 'サーバーアドレスを入力してください。',
  'sync.address.unreadable': 'sync.example.comのようなアドレスを入力してください。',
  'sync.address.insecure': 'キーを守るため、https://で始まるアドレスを使ってください。',

  'sync.erase.action': 'サーバー上のコピーを消去',
  'sync.erase.title': 'サーバー上のコピーを消去しますか？',
  'sync.erase.text':
    'すべてのデバイスで同期がオフになり、このキーは二度と使えなくなります。各デバイスの記録は残ります。',
  'sync.erase.confirm': '消去',
  'sync.erase.unconfirmed': 'コピーが残っている可能性があります：{cause}。もう一度お試しください。',

  'sync.former.title': '以前のコピーを消去しますか？',
  'sync.former.text':
    '以前同期したデータが{host}に残っています。消去すると、そのコピーを使っているデバイスの同期は止まりますが、記録は残ります。',
  'sync.former.failed': '{host}に残っている可能性があります：{cause}。',
  'sync.former.keep': '残す',
  'sync.copy.erased': '{host}のコピーを消去しました',
  'sync.copy.absent': '{host}にコピーはありませんでした',
  'sync.copy.inUse': 'どちらのアドレスも同じサーバーのため、消去しませんでした',

  'sync.lostTimer': '別のデバイスでタイマーが開始されたため、{name}を{time}に停止しました。',
  'sync.lostTimer.tooShort':
    '別のデバイスでタイマーが開始されたため、{name}を停止しました。3分未満のため記録していません。',
  'sync.lostTimer.view': '記録を表示',
  'sync.replacedNote': 'ここで入力したメモが別のデバイスで置き換えられました：「{note}」',
  'sync.replacedNote.add': 'メモに書き戻す',
};
