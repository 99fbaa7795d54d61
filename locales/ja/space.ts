import type { space as english } from '../en/space';
import type { Translation } from '../Translation';

export const space: Translation<typeof english> = {
  enter: '入る',
  enterAgain: 'もう一度入る',
  entering: '接続しています…',
  edit: '編集',
  shareLink: 'リンクを共有',
  shareMessage: 'Engawaの「{{title}}」でいっしょに作業しよう {{link}}',
  minimize: '最小化',
  backToHome: 'ホームに戻る',
  occupancy: '{{type}} · {{present}}/{{capacity}}',
  origin: {
    room: 'ルーム · {{name}}さんが作成',
    ownRoom: 'ルーム · あなたが作成',
    free: '{{name}}さんのフレンドなら誰でも',
    ownFree: 'フレンドなら誰でも',
  },
  hereNow: 'いまいる人',
  seatsOpen_other: '空き{{count}}席',
  empty: {
    title: 'まだ誰もいません',
    message: 'ひと足先に入って、\n作業を始めましょう。',
  },
  hint: {
    leavesCall: '入ると、いまの通話から退出します',
    otherDevice: '入ると、通話がこの端末に切り替わります',
    listensOnly: 'マイクが使えないため、聞くだけになります',
    joinsMuted: '集中タイムのため、ミュートで入ります',
    joinsUnmuted: 'マイクがオンの状態で入ります',
  },
  noAccessMessage: '作成者が許可した\nフレンドだけが入れます。',
  ending: {
    'space-deleted': {
      message: 'ほかのスペースは\nホームから入れます。',
    },
    'no-access': {
      message: 'このスペースに入れなくなったため、通話を終了しました。',
    },
    replaced: {
      title: '別の端末から入りました',
      message: 'この端末の通話は終了し、マイクはオフになりました。',
    },
    expired: {
      title: '離れている間に退出しました',
      message: 'しばらく通信がありませんでした。マイクはオフです。',
    },
    'connection-lost': {
      title: '接続が切れました',
      message: '再接続できず、退出しました。',
    },
  },
  waiting: {
    title: 'フレンドを待っています',
    message: '先に作業を始めましょう。\n誰かが来たらすぐに話せます。',
  },
  controls: {
    mute: 'ミュート',
    unmute: 'ミュート解除',
    listenOnly: '聞くだけ',
    speaker: 'スピーカー',
    startFocus: '集中を開始',
    stopFocus: '集中を終了',
    leave: '退出',
  },
  voice: {
    speaking: '話しています',
    micOn: 'マイクオン',
    micOff: 'マイクオフ',
    connecting: '接続中…',
    unreachable: '接続できません',
  },
  reconnecting: {
    title: '再接続中…',
    message_other: 'あと{{count}}秒間、接続を試みます。',
  },
  microphoneDenied: {
    title: 'マイクが許可されていません',
    message: 'あなたの声は相手に届きません。',
  },
  voiceFailed: {
    title: '音声に問題が発生しました',
    message: 'いまは会話ができません。',
  },
  caption: {
    everyoneMuted: '全員ミュート中',
    selfMuted: 'ミュート中',
    micOn: 'マイクはオンです',
    chat: 'おしゃべりタイム',
    unmuteToChat: 'ミュート解除で会話',
    rest: 'ひと休み',
  },
  goal: { add: '目標を追加', done: '目標達成', editHint: '目標を編集します' },
  stopFocus: {
    title: '集中を終了しますか？',
    message: '全員のタイマーが止まります。\n通話はそのまま続きます。',
    cancel: '続ける',
  },
  menu: {
    goal: '目標：{{goal}}',
    unreachable: 'ネットワークがつながらないため、お互いの声が届きません。',
    blockAsGuest:
      'あなたはこの通話から退出し、今後は同じ通話に入れなくなります。相手には通知されません。設定から解除できます。',
  },
  bar: {
    openHint: 'スペースを開きます',
    ended: '通話が終了しました',
    noVoice: '音声エラー',
    call: '通話中',
    muted: 'ミュート中',
  },
};
