import { createApp } from './app';
import { causeOf } from './causeOf';
import { openDatabase } from './postgres/database';
import { createPostgresStore } from './postgres/store';
import { readSettings } from './settings';

/** No app waits longer for a reply. */
const SHUTDOWN_MS = 10_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const pool = await openDatabase(settings.databaseUrl);
  const app = createApp(createPostgresStore(pool, settings), settings);
  app.addHook('onClose', () => pool.end());
  const address = await app.listen({ host: settings.host, port: settings.port });

  const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Sync server listening at ${address}`);
  await toldToStop;
  // A push that is cut short is stored whole or not at all, and its device sends it again.
  setTimeout(() => process.exit(), SHUTDOWN_MS).unref();
  await app.close();
}

serve().catch((error: unknown) => {
  console.error(`The sync server cannot run: ${causeOf(error)}`);
  process.exitCode = 1;
});
