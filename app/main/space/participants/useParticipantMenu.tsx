import { useCallback, useState } from 'react';
import type { Participant, Space } from '@/domain/models';
import { ParticipantMenu } from './ParticipantMenu';

/**
 * Returns the menu element and `openMenu`, whose identity is stable. The menu
 * keeps its participant, who can therefore be blocked even after leaving.
 */
export function useParticipantMenu(space: Space) {
  const [participant, setParticipant] = useState<Participant>();
  const [isVisible, setIsVisible] = useState(false);
  const openMenu = useCallback((selected: Participant) => {
    setParticipant(selected);
    setIsVisible(true);
  }, []);
  const menu = participant && (
    <ParticipantMenu
      key={participant.userId}
      space={space}
      participant={participant}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    />
  );
  return { openMenu, menu };
}
