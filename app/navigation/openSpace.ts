import { CommonActions, type NavigationAction } from '@react-navigation/native';

/** Returns to the screen of `spaceId` if the stack has one, and otherwise pushes it. */
export function openSpace(
  navigation: { dispatch(action: NavigationAction): void },
  spaceId: string,
) {
  navigation.dispatch(
    CommonActions.navigate('Space', { spaceId }, { pop: true }),
  );
}
