import type { ComponentType } from 'react';

import { readEnvironment } from '@bunchline/mobile/config/environment.ts';
import { createDevRoot } from '#dev/app/createDevRoot.tsx';

import { createBrowserAdapters } from './browserAdapters.ts';
import { BrowserDialog } from './dialogs.tsx';

/** As on a phone: multiline inputs grow, focused inputs have no outline, switch thumbs are white. */
const INPUT_STYLES = `
  textarea { field-sizing: content }
  input, textarea { outline: none }
  div:has(+ input[role='switch']) { background-color: white !important }
`;

export function createBrowserRoot(): ComponentType {
  const overlay = (
    <>
      <style>{INPUT_STYLES}</style>
      <BrowserDialog />
    </>
  );
  return createDevRoot(readEnvironment(), createBrowserAdapters(), overlay);
}
