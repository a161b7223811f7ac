import type { ComponentType } from 'react';

import { readEnvironment } from '@bunchline/mobile/config/environment.ts';
import { createDevRoot } from '#dev/app/createDevRoot.tsx';

import { createBrowserAdapters } from './browserAdapters.ts';
import { BrowserDialog } from './dialogs.tsx';

/** As on a phone, a multiline input grows with its text and a focused input has no outline. */
const INPUT_STYLES = 'textarea { field-sizing: content } input, textarea { outline: none }';

export function createBrowserRoot(): ComponentType {
  const overlay = (
    <>
      <style>{INPUT_STYLES}</style>
      <BrowserDialog />
    </>
  );
  return createDevRoot(readEnvironment(), createBrowserAdapters(), overlay);
}
