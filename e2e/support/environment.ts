import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const START_TIMEOUT_MS = 5 * 60 * 1000;

/** Without a GPU, Chromium draws the map on the CPU. */
export const MAP_TIMEOUT_MS = 60_000;

const serverPort = process.env.E2E_SERVER_PORT ?? '8090';
const previewPort = process.env.E2E_PREVIEW_PORT ?? '8091';

export const projectDirectory = path.resolve(__dirname, '../..');

/** With PREVIEW_URL set, the tests use that running preview and the server behind it. */
export const previewUrl = process.env.PREVIEW_URL ?? `http://127.0.0.1:${previewPort}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)))
      .find(candidatePath => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

/** The dev server on a new database, named as DATABASE_URL's plus `_e2e`, and a built preview. */
export function createWebServers(): PlaywrightTestConfig['webServer'] {
  if (!process.env.DATABASE_URL) {
    throw new Error('set DATABASE_URL, for example to postgres://postgres@localhost/voral');
  }
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  const apiUrl = `http://127.0.0.1:${serverPort}`;
  const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

  return [
    {
      name: 'server',
      command:
        'dropdb --if-exists --force --maintenance-db="$MAINTENANCE_URL" "$DATABASE_NAME" && npm run dev:server',
      env: {
        PORT: serverPort,
        DATABASE_URL: databaseUrl.href,
        DATABASE_NAME: databaseUrl.pathname.slice(1),
        MAINTENANCE_URL: maintenanceUrl.href,
      },
      url: `${apiUrl}/healthz`,
      cwd: projectDirectory,
      timeout: START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions}`,
      env: { PREVIEW_PORT: previewPort, API_URL: apiUrl },
      url: previewUrl,
      cwd: projectDirectory,
      timeout: START_TIMEOUT_MS,
    },
  ];
}
