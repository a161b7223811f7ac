import assert from 'node:assert';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const pagePath = path.join(import.meta.dirname, '../../docs/server.md');

/** Runs the first `sh` block under `heading` in docs/server.md. Rejects if a command fails. */
export async function runDocumentedCommands(
  heading: string,
  workingDirectory: string,
  variables: NodeJS.ProcessEnv,
) {
  const sections = (await readFile(pagePath, 'utf8')).split(/^#{2,} /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`));
  const commands = section?.match(/```sh\n(.*?)```/s)?.[1];
  assert(commands, `docs/server.md has no sh block under the heading ${heading}`);

  await promisify(execFile)('sh', ['-euc', commands], {
    cwd: workingDirectory,
    env: { ...process.env, ...variables },
  });
}
