import type { room as english } from '../en/room';
import type { Translation } from '../Translation';

export const room: Translation<typeof english> = {
  createTitle: 'ルームを作成',
  editTitle: 'ルームを編集',
  name: 'ルーム名',
  namePlaceholder: '卒論チーム、夜ふかし部など',
  whoCanEnter: '入れるフレンド',
  selectedCount: '{{selectedCount}}人選択中',
  capacityHint: '何人でも選べます（同時通話は{{capacity}}人まで）',
  search: 'フレンドを検索',
  clearSearch: '検索をクリア',
  noMatch: {
    title: '見つかりませんでした',
    message: '別の名前でお試しください。',
  },
  noFriends: {
    title: 'フレンドがいません',
    message: '入れるフレンドは\nあとからでも選べます。',
  },
  delete: {
    action: 'ルームを削除',
    title: '「{{name}}」を\n削除しますか？',
    message: '通話中の人は退出になります。\nこの操作は取り消せません。',
    confirm: '削除',
  },
};
