import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../contexts/StoreContext.js';

/** Reports foreground changes to the store, and follows the app store's purchase updates. */
export function useAppLifecycle() {
  const enterForeground = useAppStore((state) => state.enterForeground);
  const enterBackground = useAppStore((state) => state.enterBackground);
  const watchEntitlement = useAppStore((state) => state.watchEntitlement);

  useEffect(() => {
    // iOS also mounts the views when it launches the app for a background task.
    if (AppState.currentState !== 'background') enterForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') enterForeground();
      if (appState === 'background') enterBackground();
    });
    return () => {
      subscription.remove();
      enterBackground();
    };
  }, [enterForeground, enterBackground]);

  useEffect(() => watchEntitlement(), [watchEntitlement]);
}
