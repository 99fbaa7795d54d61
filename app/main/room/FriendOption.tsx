import { memo } from 'react';
import { Avatar } from '@/components/Avatar';
import { CheckboxRow } from '@/components/CheckboxRow';
import { GroupedRow } from '@/components/GroupedRow';
import type { Person } from '@/domain/models';
import { useDevice } from '@/hooks/useStores';

interface FriendOptionProps {
  friend: Person;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChange: (userId: string, isSelected: boolean) => void;
}

export const FriendOption = memo(function FriendOption({
  friend,
  isSelected,
  isFirst,
  isLast,
  onChange,
}: FriendOptionProps) {
  const device = useDevice();
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <CheckboxRow
        title={friend.displayName}
        leading={<Avatar user={friend} />}
        isChecked={isSelected}
        onChange={(isChecked) => {
          device.playHaptic('selection');
          onChange(friend.userId, isChecked);
        }}
      />
    </GroupedRow>
  );
});
