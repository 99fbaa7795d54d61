import type { CallableRequest } from '@/domain/callables';
import type { CallStore } from './call/callStore';
import type { UserContext } from './context';
import { findSpace, type SpacesStore } from './spacesStore';

/** Changes to friendships and Rooms. Each rejects with an `AppError`. */
export function createSocialActions(
  context: UserContext,
  spaces: SpacesStore,
  call: CallStore,
) {
  const { backend } = context;

  function isGuestWith(otherUserId: string): boolean {
    const space = findSpace(spaces.getState(), call.getState().entry?.spaceId);
    return (
      space !== undefined &&
      space.owner.userId !== context.userId &&
      space.occupants.some(({ userId }) => userId === otherUserId)
    );
  }

  return {
    requestFriend: (friendCode: string) =>
      backend.call('requestFriend', { friendCode }),
    acceptFriend: (userId: string) => backend.call('acceptFriend', { userId }),
    /** Declines, cancels or unfriends. */
    removeFriend: (userId: string) => backend.call('removeFriend', { userId }),
    async blockUser(userId: string) {
      // The server would evict this user; leaving first avoids an eviction message.
      if (isGuestWith(userId)) await call.getState().leave();
      await backend.call('blockUser', { userId });
    },
    unblockUser: (userId: string) => backend.call('unblockUser', { userId }),
    saveRoom: (room: CallableRequest<'saveRoom'>) =>
      backend.call('saveRoom', room),
    async deleteRoom(spaceId: string) {
      if (call.getState().entry?.spaceId === spaceId) {
        await call.getState().leave();
      }
      await backend.call('deleteRoom', { spaceId });
    },
  };
}
