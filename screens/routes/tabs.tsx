import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/app/AppIcon';
import { translate } from '@/src/i18n/translate';
import { textStyles } from '@/src/styles/commonStyles';
import { COLORS } from '@/src/styles/tokens';
import type { TabParameters } from '@/src/types/navigation';

import { LibraryScreen } from './library';
import { MapScreen } from './map';
import { SettingsScreen } from './settings';

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = { Map: 'map', Library: 'albums', Settings: 'settings' } as const;

const Tabs = createBottomTabNavigator<TabParameters>();

export function TabsScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: translate(`common.tabs.${name}`),
        tabBarActiveTintColor: COLORS.accentOnDark,
        tabBarInactiveTintColor: COLORS.mutedOnDark,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [textStyles.label, { fontFamily: 'System' }],
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: COLORS.chrome,
          borderColor: COLORS.dividerOnDark,
        },
        tabBarIcon: ({ focused, color }) => (
          <AppIcon name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
        ),
      })}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
