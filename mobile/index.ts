import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App.tsx';
import { readEnvironment } from './config/environment.ts';
import { createDeviceAdapters } from './lib/native/deviceAdapters.ts';
import { createAppServices } from './lib/services/appServices.ts';

const environment = readEnvironment();
const services = createAppServices({
  apiUrl: environment.apiUrl,
  appVersion: environment.appVersion,
  // eslint-disable-next-line no-restricted-properties -- This is the system clock.
  clock: { getTimeMs: Date.now },
  native: createDeviceAdapters(environment),
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
