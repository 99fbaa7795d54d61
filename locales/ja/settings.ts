import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  editProfile: '名前と写真を編集',
  sections: { alerts: '通知', general: '一般', account: 'アカウント' },
  alerts: {
    enabled: 'フレンドの入室',
    deliveryNote: '通知はアプリの表示中か通話中に届きます。',
    offlineMessage: '通知の設定を変更するには接続してください。',
  },
  permission: {
    deniedTitle: '通知がオフになっています',
    undeterminedTitle: '通知が許可されていません',
    message:
      '許可すると、通話中にほかのアプリを使っていても入室やタイマーの通知が届きます。',
    allow: '通知を許可',
  },
  perFriend: {
    title: 'フレンド別',
    summary: '{{onCount}}/{{friendCount}}人',
    description: 'オンの人が入室すると通知します。',
    disabledTitle: '通知はすべてオフです',
    disabledMessage: 'オンにすると反映されます。',
    enable: '通知をオンにする',
    emptyMessage: 'フレンドを追加すると、\n通知する相手を選べます。',
    othersMuted_other: 'ほか{{count}}人がオフ',
    othersHint: 'フレンド以外の人',
    unmuteOthers: 'オンに戻す',
  },
  quietHours: {
    title: 'おやすみ時間',
    quietStart: { label: '開始', name: 'おやすみ時間の開始' },
    quietEnd: { label: '終了', name: 'おやすみ時間の終了' },
  },
  language: {
    title: '言語',
    deviceDefault: '端末の設定と同じ',
    note: '通知もこの言語で届きます。',
    names: { en: 'English', ja: '日本語' },
  },
  focusSounds: '集中のサウンド',
  focusHistory: '集中の記録',
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'フレンド、ルーム、記録は\nそのまま残ります。',
    inCallMessage: '通話から退出します。',
  },
  deleteAccount: {
    label: 'アカウントを削除',
    title: 'アカウントを\n削除しますか？',
    message:
      'プロフィール、フレンド、ルーム、フリースペース、集中の記録がすべて削除され、あなたのスペースにいる人の通話も終了します。この操作は取り消せません。',
  },
};
