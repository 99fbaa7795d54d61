import type { Language } from '@/domain/language';
import type { Space } from '../common/collections';

const TEXTS = {
  en: {
    formatAlert: (name: string, space: string) => `${name} entered ${space}`,
    formatRoom: (roomName: string) => roomName,
    formatFreeSpace: (ownerName: string) => `${ownerName}’s Free space`,
    ownFreeSpace: 'your Free space',
  },
  ja: {
    formatAlert: (name: string, space: string) =>
      `${name}さんが${space}に入室しました`,
    formatRoom: (roomName: string) => `「${roomName}」`,
    formatFreeSpace: (ownerName: string) => `${ownerName}さんのフリースペース`,
    ownFreeSpace: 'あなたのフリースペース',
  },
};

export function formatEntryAlert(
  entrantName: string,
  space: Space,
  recipient: { userId: string; language: Language },
): string {
  const texts = TEXTS[recipient.language];
  if (space.type === 'room') {
    return texts.formatAlert(entrantName, texts.formatRoom(space.name));
  }
  const freeSpaceTitle =
    space.ownerId === recipient.userId
      ? texts.ownFreeSpace
      : texts.formatFreeSpace(space.owner.displayName);
  return texts.formatAlert(entrantName, freeSpaceTitle);
}
