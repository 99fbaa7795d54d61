import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  save: '保存',
  loading: '読み込み中',
  tryAgain: 'もう一度試す',
  openSettings: '設定を開く',
  you: 'あなた',
  tabs: { home: 'ホーム', friends: 'フレンド', settings: '設定' },
  friendsTabWithRequests_other: 'フレンド、リクエスト{{count}}件',
  spaceType: { room: 'ルーム', free: 'フリースペース' },
  myFreeSpace: 'わたしのフリースペース',
  namedFreeSpace: '{{name}}のフリースペース',
  alertHint: 'タップして様子を見る',
  offline: {
    title: 'オフラインです',
    message: '入るには接続が必要です。',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: '変更内容は保存されません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
  launch: {
    slowTitle: '接続できません',
    slowMessage: '通信環境をご確認ください。つながりしだい再開します。',
    signOut: 'ログアウト',
  },
  crash: {
    title: '問題が発生しました',
    message: '再読み込みしてください。通話中でも通話は切れません。',
    reload: '再読み込み',
    leaveCall: '通話から退出',
  },
};
