import { useTranslation } from 'react-i18next';
import { usePersonOptions } from '@/app/main/friends/usePersonOptions';
import { OptionMenu } from '@/components/OptionMenu';
import type { Participant, Space } from '@/domain/models';
import { useAudio, useCall, useProfile } from '@/hooks/useStores';

interface ParticipantMenuProps {
  space: Space;
  participant: Participant;
  isVisible: boolean;
  onClose: () => void;
}

/** Also for a participant who is only a friend of the owner, not of the user. */
export function ParticipantMenu({
  space,
  participant,
  isVisible,
  onClose,
}: ParticipantMenuProps) {
  const { t } = useTranslation();
  const { userId, displayName, goal } = participant;
  const { muteOption, blockOption } = usePersonOptions(participant);
  const isOwner = useProfile().userId === space.owner.userId;
  const isGuest = useCall(
    ({ entry }) => !isOwner && entry?.spaceId === space.spaceId,
  );
  const isUnreachable = useAudio(
    ({ peerStatuses }) => peerStatuses[userId] === 'unreachable',
  );
  const confirmation = isGuest
    ? { ...blockOption.confirmation, message: t('space.menu.blockAsGuest') }
    : blockOption.confirmation;

  return (
    <OptionMenu
      isVisible={isVisible}
      title={displayName}
      message={
        isUnreachable
          ? t('space.menu.unreachable')
          : goal && t('space.menu.goal', { goal })
      }
      options={[muteOption, { ...blockOption, confirmation }]}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
    />
  );
}
