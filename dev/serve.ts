import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
const hasDatabase = Boolean(process.env.DATABASE_URL);
const PORT = process.env.PORT ?? '8787';

const app = {
  name: 'app',
  command: `npm run -s expo:offline -- start ./dev --web --localhost --port ${Number(port)}`,
};
const server = {
  name: 'sync',
  command: 'npm run -s server',
  env: { PORT, CORS_ORIGINS: `http://localhost:${port},http://127.0.0.1:${port}` },
};

console.log(`Sweephand: http://localhost:${port}`);
if (!hasDatabase) console.log('No DATABASE_URL, so no sync server. Everything else works.');

const commands = hasDatabase
  ? [{ ...app, env: { EXPO_PUBLIC_SYNC_URL: `http://127.0.0.1:${PORT}` } }, server]
  : [app];

// Each command has already printed why it ended.
concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(
  () => (process.exitCode = 1),
);
