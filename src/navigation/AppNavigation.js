import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ProSheet } from '../components/pro/ProSheet.js';
import { useAppStore } from '../contexts/StoreContext.js';
import { useAppLifecycle } from '../hooks/useAppLifecycle.js';
import { ConsumptionScreen } from '../screens/consumption/ConsumptionScreen.js';
import { DeviceDetailScreen } from '../screens/devices/DeviceDetailScreen.js';
import { DeviceEditorScreen } from '../screens/devices/DeviceEditorScreen.js';
import { NotificationRulesScreen } from '../screens/notifications/NotificationRulesScreen.js';
import { NotificationStepScreen } from '../screens/onboarding/NotificationStepScreen.js';
import { TariffStepScreen } from '../screens/onboarding/TariffStepScreen.js';
import { ZoneStepScreen } from '../screens/onboarding/ZoneStepScreen.js';
import { AboutScreen } from '../screens/settings/AboutScreen.js';
import { ZoneScreen } from '../screens/settings/ZoneScreen.js';
import { SolarLogScreen } from '../screens/solar/SolarLogScreen.js';
import { SolarSetupScreen } from '../screens/solar/SolarSetupScreen.js';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen.js';
import { TariffEditorScreen } from '../screens/tariff/TariffEditorScreen.js';
import { selectIsUnlocked } from '../store/selectors/proSelectors.js';
import { navigationTheme } from '../theme/libraryThemes.js';
import { TabNavigation } from './TabNavigation.js';
import { useDeepLinks } from './useDeepLinks.js';

const Stack = createNativeStackNavigator();

const ONBOARDING_SCREENS = {
  ZoneStep: ZoneStepScreen,
  TariffStep: TariffStepScreen,
  NotificationStep: NotificationStepScreen,
};

const MAIN_SCREENS = {
  Tabs: TabNavigation,
  Zone: ZoneScreen,
  TariffEditor: TariffEditorScreen,
  Consumption: ConsumptionScreen,
  NotificationRules: NotificationRulesScreen,
  Statistics: StatisticsScreen,
  About: AboutScreen,
};

const DEVICE_SCREENS = { DeviceDetail: DeviceDetailScreen, DeviceEditor: DeviceEditorScreen };
const SOLAR_SCREENS = { SolarSetup: SolarSetupScreen, SolarLog: SolarLogScreen };

/** A locked feature has no routes: no link opens its screens, and a refund closes them. */
function useAvailableScreens() {
  const isOnboarded = useAppStore((state) => state.isOnboarded);
  const hasDevices = useAppStore((state) => selectIsUnlocked(state, 'devices'));
  const hasSolar = useAppStore((state) => selectIsUnlocked(state, 'solar'));
  if (!isOnboarded) return ONBOARDING_SCREENS;
  return { ...MAIN_SCREENS, ...(hasDevices && DEVICE_SCREENS), ...(hasSolar && SOLAR_SCREENS) };
}

export function AppNavigation() {
  useAppLifecycle();
  const linking = useDeepLinks();
  const screens = useAvailableScreens();
  const isProSheetOpen = useAppStore((state) => state.isProSheetOpen);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isProSheetOpen && <ProSheet />}
    </NavigationContainer>
  );
}
