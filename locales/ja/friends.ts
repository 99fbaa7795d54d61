import type { friends as english } from '../en/friends';
import type { Translation } from '../Translation';

export const friends: Translation<typeof english> = {
  code: {
    title: '自分のフレンドコード',
    copy: 'コピー',
    copied: 'フレンドコードをコピーしました',
    share: '共有',
    shareText:
      'Engawaでいっしょに作業しませんか？フレンドコードは {{code}} です。\n{{link}}',
  },
  add: {
    label: 'フレンドコードを入力',
    submit: '追加',
    linkHint: 'リンクのコードです。「追加」でリクエストを送ります。',
    pending: 'リクエストを送りました',
    accepted: 'フレンドになっています',
  },
  sections: {
    incoming: 'リクエスト',
    outgoing: '送信したリクエスト',
    friend: 'フレンド一覧',
  },
  search: {
    label: 'フレンドを検索',
    clear: '検索をクリア',
    emptyTitle: '見つかりません',
    emptyMessage: '「{{query}}」に\n一致する人はいません。',
  },
  status: {
    inSpace: '{{space}}にいます',
    inMyFreeSpace: 'あなたのフリースペースにいます',
    notInSpace: 'スペースにいません',
    awaitingReply: '承認待ち',
    alertsMuted: '通知オフ',
  },
  accept: '承認',
  decline: '拒否',
  menu: {
    open: '{{name}}さんのメニュー',
    declineTitle: '{{name}}さんのリクエストを拒否しますか？',
    declineRequest: 'リクエストを拒否',
    declineAndBlock: '拒否してブロック',
    cancelRequest: 'リクエストを取り消す',
    muteAlerts: '通知をオフにする',
    unmuteAlerts: '通知をオンにする',
  },
  unfriend: {
    label: 'フレンドを解除',
    title: '{{name}}さんとの\nフレンドを解除しますか？',
    message:
      'お互いのルームとフリースペースに入れなくなります。通話中の場合もすぐに反映されます。',
  },
  block: {
    label: 'ブロック',
    title: '{{name}}さんを\nブロックしますか？',
    message:
      '相手はあなたを追加できず、同じ通話にも入れなくなります。相手には通知されません。ブロックは設定から解除できます。',
  },
  empty: {
    title: 'フレンドがいません',
    message: 'コードを共有するか、\n相手のコードを入力します。',
  },
  offlineMessage: '変更には接続が必要です。',
  unavailable: {
    title: '読み込めません',
    message: '通信環境をご確認ください。\nつながりしだい表示します。',
  },
  blocked: {
    title: 'ブロックリスト',
    description: 'フレンド追加も通話もできません。',
    emptyTitle: 'まだ誰もいません',
    emptyMessage: 'フレンド一覧や通話画面から\nブロックできます。',
    unnamed: 'ゲスト',
    unblock: '解除',
    unblockTitle: '{{name}}さんの\nブロックを解除しますか？',
    unblockMessage:
      '相手はもう一度リクエストを送れるようになります。フレンドには自動で戻りません。',
  },
};
