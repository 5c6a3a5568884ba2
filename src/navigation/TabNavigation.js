import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartColumnIcon, PlugIcon, SettingsIcon, SunIcon, ZapIcon } from '../components/icons.js';
import { ChartsScreen } from '../screens/charts/ChartsScreen.js';
import { DevicesScreen } from '../screens/devices/DevicesScreen.js';
import { NowScreen } from '../screens/now/NowScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SolarScreen } from '../screens/solar/SolarScreen.js';
import { colors, sizes, spacing, textStyles } from '../theme/theme.js';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = [
  { name: 'Now', component: NowScreen, icon: ZapIcon, titleKey: 'now.title' },
  { name: 'Charts', component: ChartsScreen, icon: ChartColumnIcon, titleKey: 'charts.title' },
  { name: 'Devices', component: DevicesScreen, icon: PlugIcon, titleKey: 'devices.title' },
  { name: 'Solar', component: SolarScreen, icon: SunIcon, titleKey: 'solar.title' },
  { name: 'Settings', component: SettingsScreen, icon: SettingsIcon, titleKey: 'settings.title' },
];

export function TabNavigation() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { ...textStyles.tab, flexShrink: 0 },
    tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: spacing.hairline },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TAB_ROUTES.map(({ name, component, icon: Icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color }) => <Icon color={color} size={sizes.buttonIcon} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
