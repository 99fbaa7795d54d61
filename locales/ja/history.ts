import type { history as english } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof english> = {
  title: '集中の記録',
  chartTitle: '過去7日間',
  total: '合計 {{duration}}',
  today: '今日',
  yesterday: '昨日',
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursAndMinutes: '{{hours}}時間{{minutes}}分',
  timeRange: '{{start}}〜{{end}}',
  timeWithNames: '{{timeRange}} · {{names}}と一緒',
  nameSeparator: '、',
  namesAndLast: '{{names}}、{{last}}',
  namesAndOthers: '{{names}}、ほか{{total}}人',
  goalDone: '達成した目標',
  goalOpen: '目標',
  emptyTitle: 'まだ記録がありません',
  emptyMessage: 'スペースで集中した時間が\nここに記録されます。',
  errorTitle: '記録を読み込めませんでした',
  offlineMessage: 'オンラインに戻ると、\n記録を読み込みます。',
};
