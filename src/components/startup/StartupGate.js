import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppStore } from '../../contexts/StoreContext.js';
import { FONT_ASSETS } from '../../theme/fontAssets.js';
import { colors } from '../../theme/theme.js';
import { DatabaseIcon } from '../icons.js';
import { FatalError } from './FatalError.js';

const Background = styled.View`
  flex: 1;
  background-color: ${colors.background};
`;

/** Keeps the native splash screen up until the fonts and the stored state have loaded. */
export function StartupGate({ children }) {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startupStatus = useAppStore((state) => state.startupStatus);
  const initializeApp = useAppStore((state) => state.initializeApp);
  const isLoading = startupStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    initializeApp();
  }, [initializeApp]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <Background />;
  if (startupStatus === 'ready') return children;
  return (
    <FatalError
      icon={DatabaseIcon}
      title={t(`errors.startup.${startupStatus}.title`)}
      detail={t(`errors.startup.${startupStatus}.detail`)}
      button={{ label: t('common.tryAgain'), onPress: initializeApp }}
    />
  );
}
