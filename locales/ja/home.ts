import type { home as english } from '../en/home';
import type { Translation } from '../Translation';

export const home: Translation<typeof english> = {
  newRoom: 'ルームを作成',
  sections: {
    working: '作業中のフレンド',
    own: 'マイスペース',
    friends: 'フレンドのスペース',
  },
  seeAll: 'すべて見る',
  asOf: '{{time}}時点',
  asOfDate: '{{date}} {{time}}時点',
  enter: '入る',
  return: '戻る',
  openToFriends: 'フレンドなら誰でも',
  openToOwnersFriends: 'フレンドなら誰でも',
  roomFriends_zero: 'ルーム · 自分のみ',
  roomFriends_other: 'ルーム · フレンド{{count}}人',
  nameSeparator: '、',
  nameAndOthers_other: '{{name}}、ほか{{count}}人',
  nobodyWorking: {
    title: 'いまは誰もいません',
    message: 'スペースに入ると、フレンドに通知が届きます。',
  },
  noFriends: {
    title: 'フレンドを追加して\nいっしょに作業しよう',
    message: 'コードを一度交換すれば、\nいつでも立ち寄れます。',
    action: 'フレンドを追加',
  },
  noCache: {
    title: 'まだ表示できません',
    message: 'オンラインに戻ると、\nスペースが表示されます。',
  },
  listenerError: {
    title: '再接続中…',
    message: 'スペースの最新情報を取得できません。',
  },
  search: {
    label: 'スペースやフレンドを検索',
    clear: '検索をクリア',
    noMatchTitle: '見つかりませんでした',
    noMatchMessage: 'フレンド名かルーム名で\n検索してください。',
    emptyTitle: 'スペースがありません',
    emptyMessage:
      'フレンドを追加すると、その人のフリースペースが表示されます。',
  },
};
