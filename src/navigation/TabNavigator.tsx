import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useTheme } from '../contexts/ThemeContext';
import { useInvitationCount } from '../hooks/useInvitationCount';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { fonts } from '../styles/tokens';
import { getMapTabOptions } from './mapRoutes';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = { Map: 'map', Lists: 'list', Settings: 'settings' } as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const invitationCount = useInvitationCount();

  const invitationBadge = {
    tabBarBadge: invitationCount,
    tabBarBadgeStyle: { color: colors.onPrimary, fontFamily: fonts.bold, fontSize: 11 },
    tabBarAccessibilityLabel: t('common.settingsWithInvitations', { count: invitationCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} options={getMapTabOptions} />
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={invitationCount > 0 ? invitationBadge : undefined}
      />
    </Tab.Navigator>
  );
}
