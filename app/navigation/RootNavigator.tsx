import { UserContext, usePreferences, useSession } from '@/hooks/useStores';
import { ProfileSetupScreen } from '../auth/ProfileSetupScreen';
import { LaunchScreen } from '../LaunchScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  const session = useSession((state) => state.session);
  const arePreferencesLoaded = usePreferences((state) => state.isLoaded);
  if (!arePreferencesLoaded) return <LaunchScreen />;

  switch (session.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedOut':
      return <AuthNavigator />;
    case 'needsProfile':
      return (
        <ProfileSetupScreen
          userId={session.userId}
          suggestedName={session.suggestedName}
        />
      );
    case 'signedIn':
      return (
        <UserContext value={session}>
          <MainNavigator />
        </UserContext>
      );
  }
}
