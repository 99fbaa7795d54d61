import { memo } from 'react';
import { GroupedRow } from '@/components/GroupedRow';
import type { Space } from '@/domain/models';
import { isOccupied } from './groupSpaces';
import { OccupiedSpace } from './OccupiedSpace';
import { SpaceRow } from './SpaceRow';

interface GroupedSpaceProps {
  space: Space;
  isFirst: boolean;
  isLast: boolean;
  isStale: boolean;
}

/** A space in a list that forms one card. It expands while the space is occupied. */
export const GroupedSpace = memo(function GroupedSpace({
  space,
  isFirst,
  isLast,
  isStale,
}: GroupedSpaceProps) {
  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={isOccupied(space) ? 'text' : 'avatar'}
    >
      {isOccupied(space) ? (
        <OccupiedSpace space={space} isStale={isStale} />
      ) : (
        <SpaceRow space={space} />
      )}
    </GroupedRow>
  );
});
