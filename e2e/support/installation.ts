import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PREVIEW_PORT } from './addresses';
import { expect, test as base } from './test';

/** A second server, on a database that holds only what `foyer bootstrap` creates. */
type Installation = { apiUrl: string; managerCode: string };

const ADDRESS = `127.0.0.1:${PREVIEW_PORT + 1}`;
const API_URL = `http://${ADDRESS}`;
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SETUP_TIMEOUT_MS = 600_000;

function createEnvironment(databaseName: string): NodeJS.ProcessEnv {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432?sslmode=disable');
  url.pathname = databaseName;
  return { ...process.env, DATABASE_URL: url.href };
}

/** Resolves to the last line of the command's output. */
async function runGo(databaseName: string, ...args: string[]): Promise<string> {
  const options = {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: createEnvironment(databaseName),
  };
  const { stdout } = await promisify(execFile)('go', args, options);
  return stdout.trim().split('\n').at(-1) ?? '';
}

/** Runs the dev server during `body`. Its binary and its uploads are stored in `directory`. */
async function runServer(
  databaseName: string,
  directory: string,
  body: () => Promise<void>,
): Promise<void> {
  const binaryPath = path.join(directory, 'dev');
  await mkdir(directory, { recursive: true });
  await runGo(databaseName, 'build', '-o', binaryPath, './dev');
  const server = spawn(
    binaryPath,
    ['-addr', ADDRESS, '-logins', path.join(ROOT_DIRECTORY, 'dev/logins.json')],
    {
      cwd: directory,
      env: createEnvironment(databaseName),
      stdio: 'ignore',
    },
  );
  const exit = once(server, 'exit');
  try {
    await expect(() => fetch(`${API_URL}/readyz`)).toPass({ timeout: 60_000 });
    await body();
  } finally {
    server.kill('SIGINT');
    await exit;
    await rm(directory, { recursive: true });
  }
}

export const test = base.extend<{ installation: Installation }>({
  installation: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, testInfo): Promise<void> => {
      const databaseName = `foyer_bootstrap_${crypto.randomUUID().replaceAll('-', '')}`;
      await runGo('postgres', 'run', './dev/execsql', `CREATE DATABASE ${databaseName}`);
      try {
        const flags = ['--building=Oak House', '--street=Oak Lane 8', '--time-zone=Europe/Berlin'];
        const managerCode = await runGo(databaseName, 'run', './cmd/foyer', 'bootstrap', ...flags);
        await runServer(databaseName, testInfo.outputPath('server'), () =>
          provide({ apiUrl: API_URL, managerCode }),
        );
      } finally {
        await runGo(
          'postgres',
          'run',
          './dev/execsql',
          `DROP DATABASE ${databaseName} WITH (FORCE)`,
        );
      }
    },
    { timeout: SETUP_TIMEOUT_MS },
  ],
});
