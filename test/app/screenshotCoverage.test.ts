import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as entryStacks from '@bunchline/mobile/navigation/entryStacks.ts';
import { mainStack } from '@bunchline/mobile/navigation/mainStack.ts';
import { tabs } from '@bunchline/mobile/navigation/tabs.tsx';

const SPEC_DIRECTORY = path.join(__dirname, '../screenshots');

test('a screenshot spec captures every screen of every navigator', () => {
  const specSource = readdirSync(SPEC_DIRECTORY)
    .map((fileName) => readFileSync(path.join(SPEC_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  const missingScreenNames = [...Object.values(entryStacks), mainStack, tabs]
    .flatMap((navigator) => Object.keys(navigator.config.screens))
    .filter((name) => name !== 'Tabs' && !specSource.includes(`captureScreen(page, '${name}'`));

  expect(missingScreenNames).toEqual([]);
});
