import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSnackbar } from '../contexts/SnackbarContext.js';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` is running, and shows
 * the text `errorKey` in the snackbar if it rejects.
 */
export function useAsyncAction(action, errorKey = 'errors.saveFailed') {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch {
      Keyboard.dismiss();
      showSnackbar(t(errorKey));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
