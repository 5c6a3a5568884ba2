import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PAPER_SETTINGS } from './src/components/paperSettings.js';
import { RenderErrorBoundary } from './src/components/startup/RenderErrorBoundary.js';
import { StartupGate } from './src/components/startup/StartupGate.js';
import { SnackbarProvider } from './src/contexts/SnackbarContext.js';
import { StoreContext } from './src/contexts/StoreContext.js';
import { i18n } from './src/i18n/i18n.js';
import { AppNavigation } from './src/navigation/AppNavigation.js';
import { paperTheme } from './src/theme/libraryThemes.js';

export function App({ store }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StoreContext value={store}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StatusBar style="light" />
              <RenderErrorBoundary>
                <SnackbarProvider>
                  <StartupGate>
                    <AppNavigation />
                  </StartupGate>
                </SnackbarProvider>
              </RenderErrorBoundary>
            </PaperProvider>
          </StoreContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
