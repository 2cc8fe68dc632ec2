// Entry of `npm run dev`: starts the dev server, Metro and the preview, and stops them together.
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const ports = {
  PORT: process.env.PORT ?? '8080',
  RCT_METRO_PORT: process.env.RCT_METRO_PORT ?? '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '5173',
};

function exitWithError(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

if (spawnSync('go', ['version']).error) {
  exitWithError('go is not on PATH: install Go 1.26 or newer.');
}
if (!process.env.DATABASE_URL) {
  exitWithError(
    'DATABASE_URL is not set: export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/voral',
  );
}
for (const [variableName, port] of Object.entries(ports)) {
  if (!(await isPortFree(Number(port)))) {
    exitWithError(
      `Port ${port} is in use: stop its process or set ${variableName} to a free port.`,
    );
  }
}

// Metro and the preview start after the server, so that their output does not hide its error.
const waitForServer = `wait-on http-get://127.0.0.1:${ports.PORT}/healthz`;
const env = { ...ports, API_URL: `http://127.0.0.1:${ports.PORT}` };
const commands = [
  'npm run --silent dev:server',
  `${waitForServer} && react-native start --no-interactive --port ${ports.RCT_METRO_PORT}`,
  `${waitForServer} && npm run --silent dev:preview -- --clearScreen false`,
];
const { result } = concurrently(
  commands.map(command => ({ command, env })),
  { killOthersOn: ['failure', 'success'], raw: true },
);
// The failed command has already printed its error.
await result.catch(() => process.exit(1));
