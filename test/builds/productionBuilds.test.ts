import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

// These tests read the output of `npm run build` and `npm run export`.

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

/** Returns the workspaces that the repository-relative `sourcePaths` belong to. */
function listWorkspaces(sourcePaths) {
  return readJson('package.json').workspaces.filter((workspace) =>
    sourcePaths.some((sourcePath) => sourcePath.startsWith(`${workspace}/`)),
  );
}

test('the server build has code from core and server only', () => {
  const sourcePaths = ['main', 'worker']
    .flatMap((entryName) => readJson(`server/dist/${entryName}.js.map`).sources)
    .map((source) => path.posix.join('server/dist', source));

  expect(listWorkspaces(sourcePaths)).toEqual(['core', 'server']);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = `mobile/dist/${readJson('mobile/dist/metadata.json').fileMetadata[platform].bundle}`;
  const sourcePaths = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(/^\//, ''),
  );

  test('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).toString('hex', 0, 8)).toBe('c61fbc03c103191f');
  });

  test('has code from core and mobile only', () => {
    expect(listWorkspaces(sourcePaths)).toEqual(['core', 'mobile']);
  });

  test("has no fonts but the charts' typeface and one icon set", () => {
    const fontNames = sourcePaths
      .filter((sourcePath) => /\.[ot]tf$/.test(sourcePath))
      .map((sourcePath) => path.basename(sourcePath));

    expect(fontNames.sort()).toEqual(['Inter_500Medium.ttf', 'Ionicons.ttf']);
  });

  test('is under 9 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThan(9 * 1024 * 1024);
  });
});
