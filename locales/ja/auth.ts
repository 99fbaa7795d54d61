import type { auth as english } from '../en/auth';
import type { Translation } from '../Translation';

export const auth: Translation<typeof english> = {
  appName: 'Engawa',
  welcome: {
    tagline: 'ふらっと集まって、いっしょに作業。',
    email: 'メールアドレス',
    emailPlaceholder: 'you@example.com',
    continue: '続ける',
    or: 'または',
    provider: { apple: 'Appleで続ける', google: 'Googleで続ける' },
  },
  code: {
    title: 'メールをご確認ください',
    instruction: '{{length}}桁のコードを送信しました',
    label: '認証コード',
    validity: 'コードの有効期限は{{minutes}}分です。',
    notSent: 'まだ再送信できません。最後に届いたコードをお使いください。',
    resent: '新しいコードを送信しました。',
    verifying: 'コードを確認中',
    resendIn: '再送信まで',
    resend: 'コードを再送信',
    changeEmail: 'アドレスを変更',
  },
  profile: {
    setupTitle: 'プロフィールを設定',
    setupMessage: 'フレンドに表示されます。',
    editTitle: 'プロフィール',
    name: '表示名',
    namePlaceholder: 'ニックネームなど',
    nameHint: '名前と写真は、フレンドや、同じスペースにいる人に表示されます。',
    addPhoto: '写真を追加',
    changePhoto: '写真を変更',
    remove: '削除',
    removePhoto: '写真を削除',
    continue: 'はじめる',
    signOut: 'ログアウト',
  },
};
