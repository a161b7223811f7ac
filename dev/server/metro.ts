import { spawn, type ChildProcess } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { DevOptions } from './options.ts';

const require = createRequire(import.meta.url);
const projectDirectory = path.join(import.meta.dirname, '..');

/** Serves the development entry to browsers and to development builds. */
export async function startMetro({
  apiUrl,
  isLan,
  previewPort,
}: DevOptions): Promise<ChildProcess> {
  await cp(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(projectDirectory, 'public/canvaskit.wasm'),
  );

  const expoArguments = ['start', isLan ? '--lan' : '--localhost', '--port', String(previewPort)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    // Without a terminal as input, Expo leaves Ctrl-C to this process.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
