import { enGB, registerTranslation } from 'react-native-paper-dates';

export const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);
