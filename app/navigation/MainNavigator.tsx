import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ModalOverlayContext } from '@/components/ModalOverlayContext';
import { FocusHistoryScreen } from '../main/focus/FocusHistoryScreen';
import { FocusSignalScreen } from '../main/focus/FocusSignalScreen';
import { FocusSummaryScreen } from '../main/focus/FocusSummaryScreen';
import { MicrophoneNoticeOverlay } from '../main/focus/MicrophoneNoticeOverlay';
import { BlockedUsersScreen } from '../main/friends/BlockedUsersScreen';
import { FriendSpacesScreen } from '../main/home/FriendSpacesScreen';
import { RoomEditorScreen } from '../main/room/RoomEditorScreen';
import { EditProfileScreen } from '../main/settings/EditProfileScreen';
import { FriendAlertsScreen } from '../main/settings/FriendAlertsScreen';
import { LanguageScreen } from '../main/settings/LanguageScreen';
import { SpaceScreen } from '../main/space/SpaceScreen';
import { NavigationEffects } from './NavigationEffects';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<MainRoutes>();

// A native modal would cover the toasts and the microphone notice, so these
// screens are cards that only animate like one.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' } as const;

const MICROPHONE_NOTICE = <MicrophoneNoticeOverlay />;

export function MainNavigator() {
  const navigation = useNavigationContainerRef<MainRoutes>();
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemedNavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
    >
      <ModalOverlayContext value={MICROPHONE_NOTICE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Space"
            component={SpaceScreen}
            getId={({ params }) => params.spaceId}
          />
          <Stack.Screen name="FriendSpaces" component={FriendSpacesScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FriendAlerts" component={FriendAlertsScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="FocusSignal" component={FocusSignalScreen} />
          <Stack.Screen name="FocusHistory" component={FocusHistoryScreen} />
          <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
            <Stack.Screen name="RoomEditor" component={RoomEditorScreen} />
            <Stack.Screen name="FocusSummary" component={FocusSummaryScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </ModalOverlayContext>
      {MICROPHONE_NOTICE}
      {isReady && <NavigationEffects navigation={navigation} />}
    </ThemedNavigationContainer>
  );
}
