import { createContext, useContext, useState } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { radii, sizes, spacing } from '../theme/theme.js';

const SnackbarContext = createContext(null);

// Keeps the snackbar clear of the tab bar and of a screen's main button.
const WRAPPER_STYLE = { bottom: sizes.button + spacing.large };

export function SnackbarProvider({ children }) {
  const [message, setMessage] = useState(null);

  return (
    <SnackbarContext value={setMessage}>
      {/* Sheets and dialogs render in this host: inside the context, below the snackbar. */}
      <Portal.Host>{children}</Portal.Host>
      {message && (
        <Snackbar
          visible
          onDismiss={() => setMessage(null)}
          wrapperStyle={WRAPPER_STYLE}
          style={{ borderRadius: radii.input }}
        >
          {message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns `showSnackbar(message)`. */
export function useSnackbar() {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}
