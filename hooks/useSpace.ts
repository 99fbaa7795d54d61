import type { Space } from '@/domain/models';
import { findSpace } from '@/stores/spacesStore';
import { useSpaces } from './useStores';

/** Undefined while loading, and when the user may not enter the space. */
export function useSpace(spaceId: string | undefined): Space | undefined {
  return useSpaces((state) => findSpace(state, spaceId));
}
