import { spawn } from 'node:child_process';
import { join } from 'node:path';

export interface ServerProcess {
  /** Such as `http://127.0.0.1:41234`. */
  readonly url: string;
  readonly pid: number;
  /** Everything that it has printed so far. */
  output(): string;
  /** Signals the process and gives its exit code. Safe to repeat. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node until it prints "listening at <url>". Rejects with its output if it exits first. */
export function startListener(
  args: string[],
  env: Record<string, string>,
  cwd = join(__dirname, '../..'),
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };

  let output = '';
  return new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const url = /listening at (\S+)\n/.exec(output)?.[1];
        if (url && child.pid) resolve({ url, pid: child.pid, output: () => output, stop });
      });
    }
    child.on('error', reject);
    void exited.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });
}

/** Starts the real server on a free port, with no limit on requests or keys. `env` sets any other setting. */
export const startServerProcess = (
  databaseUrl: string,
  env: Record<string, string> = {},
  cwd?: string,
): Promise<ServerProcess> =>
  startListener(
    ['--import', 'tsx', 'server/main.ts'],
    {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      MAX_KEYS: '0',
      MAX_KEY_MB: '',
      RATE_LIMIT_PER_MINUTE: '0',
      CORS_ORIGINS: '',
      TRUSTED_PROXIES: '',
      ...env,
    },
    cwd,
  );
