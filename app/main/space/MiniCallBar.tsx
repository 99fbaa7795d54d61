import { useIsFocused } from '@react-navigation/native';
import { useSpace } from '@/hooks/useSpace';
import { useCall } from '@/hooks/useStores';
import { ActiveCallBar } from './bar/ActiveCallBar';
import { EndedCallBar } from './bar/EndedCallBar';

interface MiniCallBarProps {
  /** The space on screen. The bar is hidden for it, because the screen says the same. */
  visibleSpaceId?: string;
}

/** The current call, or why it ended. */
export function MiniCallBar({ visibleSpaceId }: MiniCallBarProps) {
  const isFocused = useIsFocused();
  const space = useSpace(useCall(({ entry }) => entry?.spaceId));
  const ending = useCall((state) => state.ending);

  if (space && space.spaceId !== visibleSpaceId) {
    return <ActiveCallBar space={space} />;
  }
  // A covered screen must not announce the ending.
  if (ending && ending.spaceId !== visibleSpaceId && isFocused) {
    return <EndedCallBar {...ending} />;
  }
  return null;
}
