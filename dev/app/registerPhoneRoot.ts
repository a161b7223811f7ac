import { registerRootComponent } from 'expo';

import { readEnvironment } from '@bunchline/mobile/config/environment.ts';
import { createDeviceAdapters } from '@bunchline/mobile/lib/native/deviceAdapters.ts';

import { createDevRoot } from './createDevRoot.tsx';

const environment = readEnvironment();
registerRootComponent(createDevRoot(environment, createDeviceAdapters(environment)));
