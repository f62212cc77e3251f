import { createApp } from './app';
import { causeOf, createPool, migrate } from './database';
import { createPostgresStore } from './postgresStore';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl).catch((error: unknown) => {
    throw new Error(`the database at DATABASE_URL cannot be used (${causeOf(error)})`);
  });

  const pool = createPool(settings.databaseUrl);
  const app = createApp(createPostgresStore(pool), settings);
  app.addHook('onClose', () => pool.end());
  const address = await app.listen({ host: settings.host, port: settings.port });

  const toldToStop = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Sync server listening at ${address}`);
  await toldToStop;
  await app.close();
}

serve().catch((error: unknown) => {
  console.error(`The sync server cannot run: ${causeOf(error)}`);
  process.exitCode = 1;
});
