import type { errors as english } from '../en/errors';
import type { Translation } from '../Translation';

export const errors: Translation<typeof english> = {
  issue: {
    'text-empty': '名前を入力してください。',
    'text-too-long': '{{maxLength}}文字以内で入力してください。',
    'text-unsupported-character': '改行や制御文字は使えません。',
    'email-invalid':
      'you@example.com のようなメールアドレスを入力してください。',
    'sign-in-code-format': 'メールに届いた6桁の数字を入力してください。',
    'friend-code-format': 'フレンドコードは英数字8文字です。',
    'avatar-invalid': 'この画像は使えません。別の画像を選んでください。',
    'avatar-too-large': '画像が大きすぎます。別の画像を選んでください。',
    'quiet-hours-equal': '開始と終了には別の時刻を選んでください。',
  },
  reason: {
    unauthenticated: 'ログアウトされました。もう一度ログインしてください。',
    'profile-missing':
      'プロフィールが見つかりません。もう一度ログインしてください。',
    'invalid-input': '入力内容をご確認ください。',
    'rate-limited': '回数の上限に達しました。しばらくしてからお試しください。',
    'mail-failed': 'メールを送信できませんでした。もう一度お試しください。',
    'code-invalid': 'コードが違います。',
    'code-expired': 'コードの有効期限が切れました。再送信してください。',
    'code-exhausted': '入力回数の上限に達しました。再送信してください。',
    'friend-code-unknown': 'このコードのユーザーは見つかりません。',
    'friend-code-own': 'これはあなたのコードです。友だちに送りましょう。',
    'friend-blocked': 'ブロック中のユーザーです。先に解除してください。',
    'friend-limit':
      'どちらかのフレンドとリクエストが上限の1,000件に達しています。',
    'request-missing': 'このリクエストはすでに取り消されています。',
    'not-friend': '選んだ人の中に、フレンドではなくなった人がいます。',
    'no-access': 'アクセスできません',
    'space-deleted': 'このルームは削除されました',
    'space-unavailable': '今はこのスペースに入れません。',
    'not-present': 'このスペースからはすでに退出しています。',
    'focus-running': '集中モードはすでに始まっています。',
    network: '接続できません。通信環境を確認して、もう一度お試しください。',
    unknown: '問題が発生しました。もう一度お試しください。',
  },
  spaceFull: {
    room: 'ルームは満員です（{{capacity}}/{{capacity}}）',
    free: 'フリースペースは満員です（{{capacity}}/{{capacity}}）',
  },
  retryInMinutes_other:
    '回数の上限に達しました。{{count}}分後にお試しください。',
  attemptsLeft_other: 'コードが違います。あと{{count}}回入力できます。',
};
