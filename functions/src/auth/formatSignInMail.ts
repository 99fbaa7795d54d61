import type { Language } from '@/domain/language';
import { SIGN_IN_CODE_TTL_MS } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';
import type { MailMessage } from './MailSender';

const VALID_MINUTES = SIGN_IN_CODE_TTL_MS / MINUTE_MS;

export function formatSignInMail(
  code: string,
  language: Language,
): Omit<MailMessage, 'to'> {
  return {
    en: {
      subject: `${code} is your Engawa code`,
      text: [
        `Your Engawa sign-in code is ${code}`,
        `Enter it in the app within ${VALID_MINUTES} minutes, and don’t share it with anyone.`,
        'If you didn’t ask for a code, you can ignore this e-mail.',
      ].join('\n\n'),
    },
    ja: {
      subject: `Engawaの確認コード: ${code}`,
      text: [
        `Engawaの確認コードは ${code} です。`,
        `${VALID_MINUTES}分以内にアプリに入力してください。このコードは誰にも教えないでください。`,
        'お心当たりがない場合は、このメールを破棄してください。',
      ].join('\n\n'),
    },
  }[language];
}
