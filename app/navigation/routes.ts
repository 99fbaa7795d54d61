import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FocusSession } from '@/domain/models';
import type { CodeRequest } from '../auth/useCodeRequest';

export type AuthRoutes = {
  Welcome: undefined;
  CodeEntry: CodeRequest;
};

export type TabRoutes = {
  Home: undefined;
  /** `friendCode` comes from a link and fills the code field. */
  Friends: { friendCode?: string } | undefined;
  Settings: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Space: { spaceId: string };
  FocusSummary: { spaceId: string; session: FocusSession };
  FriendSpaces: undefined;
  /** Without `spaceId`, creates a Room. */
  RoomEditor: { spaceId?: string } | undefined;
  BlockedUsers: undefined;
  EditProfile: undefined;
  FriendAlerts: undefined;
  Language: undefined;
  FocusSignal: undefined;
  FocusHistory: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;

export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  MainScreenProps<'Tabs'>
>;
