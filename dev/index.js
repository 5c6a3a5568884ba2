import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { Suspense, use } from 'react';
import { App } from '../App.js';
import { setDecimalSeparator } from '../src/i18n/numberText.js';
import { createDevStore } from './createDevStore.js';

setDecimalSeparator(getLocales()[0].decimalSeparator ?? '.');

const storePromise = createDevStore();

function DevApp() {
  return <App store={use(storePromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
