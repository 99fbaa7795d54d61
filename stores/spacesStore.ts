import { type Space, spaceSchema } from '@/domain/models';
import { type CachedListState, createCachedListStore } from './cachedListStore';
import type { UserContext } from './context';

export type SpacesStore = ReturnType<typeof createSpacesStore>;

/** Every space that the user may enter, recently deleted ones included. */
export function createSpacesStore(context: UserContext) {
  return createCachedListStore(
    context,
    'spaces',
    spaceSchema,
    context.database.watchSpaces,
  );
}

export function findSpace(
  state: CachedListState<Space>,
  spaceId: string | null | undefined,
): Space | undefined {
  return state.items.find((space) => space.spaceId === spaceId);
}
