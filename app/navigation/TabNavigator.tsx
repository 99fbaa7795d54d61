import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { useContacts } from '@/hooks/useStores';
import { fontWeights, spacing, typography, useTheme } from '@/styles';
import { FriendsScreen } from '../main/friends/FriendsScreen';
import { HomeScreen } from '../main/home/HomeScreen';
import { SettingsScreen } from '../main/settings/SettingsScreen';
import { MiniCallBar } from '../main/space/MiniCallBar';
import type { TabRoutes } from './routes';

const ICON_SIZE = 24;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={ICON_SIZE}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <MiniCallBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requestCount = useContacts(
    ({ items }) =>
      items.filter(({ relation }) => relation === 'incoming').length,
  );

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which a scaled label would overflow.
        tabBarAllowFontScaling: false,
        tabBarIconStyle: styles.icon,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions(t('common.tabs.home'), 'home', 'home-outline')}
      />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={{
          ...getTabOptions(
            t('common.tabs.friends'),
            'people',
            'people-outline',
          ),
          ...(requestCount > 0 && {
            tabBarBadge:
              requestCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : requestCount,
            tabBarAccessibilityLabel: t('common.friendsTabWithRequests', {
              count: requestCount,
            }),
          }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(
          t('common.tabs.settings'),
          'settings',
          'settings-outline',
        )}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  icon: { height: ICON_SIZE },
  label: { ...typography.caption, flexShrink: 0 },
  badge: {
    end: -spacing.md,
    fontSize: typography.caption.fontSize,
    fontWeight: fontWeights.semibold,
  },
});
