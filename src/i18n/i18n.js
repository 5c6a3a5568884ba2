import { createInstance } from 'i18next';
import catalogue from './en.json' with { type: 'json' };

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: catalogue } },
  initAsync: false,
  // React Native and notifications render plain text, so HTML escaping would corrupt it.
  interpolation: { escapeValue: false },
});

export const t = i18n.t.bind(i18n);
