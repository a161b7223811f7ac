import type { ComponentType } from 'react';

import { readEnvironment } from '@bunchline/mobile/config/environment.ts';
import { createDevRoot } from '#dev/app/createDevRoot.tsx';

import { createBrowserAdapters } from './browserAdapters.ts';
import { BrowserDialog } from './dialogs.tsx';

export function createBrowserRoot(): ComponentType {
  return createDevRoot(readEnvironment(), createBrowserAdapters(), <BrowserDialog />);
}
