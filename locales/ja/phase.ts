import type { phase as english } from '../en/phase';
import type { Translation } from '../Translation';

export const phase: Translation<typeof english> = {
  title: {
    work: '集中の時間です',
    break: '休憩の時間です',
    finish: '集中モードが終わりました',
  },
  body: {
    work: '{{minutes}}分間、集中しましょう。',
    break: '{{minutes}}分の休憩です。話すにはEngawaを開いてください。',
    finish: 'Engawaを開いて記録を見てみましょう。',
  },
  notice: {
    mute: '10秒後にマイクがミュートになります。',
    unmute: '10秒後にマイクがオンになります。',
  },
};
