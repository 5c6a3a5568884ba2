import { CloudOffIcon, DatabaseIcon, KeyRoundIcon, WifiOffIcon } from '../icons.js';

export const ICON_BY_FAILURE_REASON = {
  offline: WifiOffIcon,
  unavailable: CloudOffIcon,
  refused: KeyRoundIcon,
  missingToken: KeyRoundIcon,
  storage: DatabaseIcon,
};
