import type { focus as english } from '../en/focus';
import type { Translation } from '../Translation';

export const focus: Translation<typeof english> = {
  phase: { work: '集中', break: '休憩' },
  timerLabel_other: '{{phase}}、残り{{count}}分',
  badge: '{{phase}} · 残り{{minutes}}分',
  cycle: 'サイクル {{cycle}}',
  cycleOfTotal: 'サイクル {{cycle}}/{{total}}',
  next: {
    work: '{{time}}から集中',
    break: '{{time}}から休憩',
    finish: '{{time}}に終了',
  },
  rhythm: '集中{{workMin}}分 · 休憩{{breakMin}}分',
  untilStopped: '止めるまで続ける',
  setup: {
    title: 'いっしょに集中',
    description: '全員で同じタイマー。作業中はミュートに。',
    presets: 'プリセット',
    preset: { classic: '定番', deep: 'じっくり', short: '短め' },
    work: '集中',
    cycles: 'サイクル',
    minuteUnit: '分',
    increase: '{{label}}を増やす',
    decrease: '{{label}}を減らす',
    noEndTime: '終了時刻なし',
    start: '集中を開始',
    joined: '先に始まったタイマーに参加しました。',
  },
  goal: {
    label: '目標',
    placeholder: '任意',
    example: '例：序論の下書きをする',
    visibility: 'スペースのメンバーに表示されます。',
    dialogTitle: '何に取り組みますか？',
  },
  notice: {
    mute: 'ミュートまで{{seconds}}秒',
    unmute: 'マイクオンまで{{seconds}}秒',
    stayMuted: 'ミュート継続',
  },
  summary: {
    finished: 'おつかれさま！',
    stopped: '集中を終了',
    timeRange: '{{start}}〜{{end}}',
    stoppedBy: '{{name}}さんが終了しました',
    stoppedByYou: 'あなたが終了しました',
    minutes_other: '集中した時間（分）',
    cycles_other: 'サイクル',
    ofTotal: '/ {{total}}',
    with: 'いっしょにいた人',
    alone: '今回はひとりで集中',
    missingRecord: '今回の集中時間は記録されていません。',
    again: 'もう一度',
  },
  signal: {
    title: '集中のサウンド',
    heading: '集中と休憩の切り替え時',
    option: { sound: '音と振動', vibration: '振動のみ', off: 'オフ' },
    soundNote:
      '休憩でマイクがオンになるのは、10秒前のお知らせとチャイムのあとだけです。',
    silentNote:
      '音を鳴らさない場合、自分で解除するまでマイクはミュートのままです。',
    preview: '試してみる',
    chime: { work: '集中の開始', break: '休憩の開始', finish: '終了' },
    previewFailed: 'チャイムを再生できませんでした。',
  },
};
