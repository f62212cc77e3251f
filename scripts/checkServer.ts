// Copies the project as a fresh clone has it, installs only the server, and syncs a row through it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callerAt, wireRow } from '@test/server/calls';
import { createScratchDatabase } from '@test/server/scratchDatabase';
import { startServerProcess } from '@test/server/serverProcess';

const MAX_PACKAGES = 120;

function installServer(folder: string): number {
  const files = execFileSync('git', ['ls-files', '-z'], { encoding: 'utf8' }).split('\0');
  for (const file of files.filter(Boolean)) cpSync(file, join(folder, file));
  const install = ['ci', '--workspace', 'server', '--no-audit', '--json', '--loglevel', 'error'];
  return JSON.parse(execFileSync('npm', install, { cwd: folder, encoding: 'utf8' })).added;
}

async function syncThrough(folder: string, databaseUrl: string): Promise<void> {
  const server = await startServerProcess(databaseUrl, {}, folder);
  try {
    const [api, row] = [callerAt(server.url), wireRow()];
    await api.push([row]);
    assert.deepEqual(await api.pullAll(), [row]);
  } finally {
    await server.stop();
  }
}

async function main(): Promise<void> {
  const database = await createScratchDatabase();
  const folder = mkdtempSync(join(tmpdir(), 'sweephand-server-'));
  try {
    const packageCount = installServer(folder);
    assert.ok(packageCount <= MAX_PACKAGES, `The server installs ${packageCount} packages.`);
    await syncThrough(folder, database.url);
    console.log(`The server alone installs ${packageCount} packages, and serves a sync.`);
  } finally {
    rmSync(folder, { recursive: true });
    await database.drop();
  }
}

void main();
