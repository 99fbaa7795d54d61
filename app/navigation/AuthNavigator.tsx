import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeEntryScreen } from '../auth/CodeEntryScreen';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import type { AuthRoutes } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
