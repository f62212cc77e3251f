import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

function runExpo(project: string, args: string[]): void {
  execFileSync('npm', ['run', '--silent', 'expo:offline', '--', ...args], {
    cwd: project,
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

/** Generates the native projects in a copy, so that a developer's own are left as they are. */
export function prebuildCopy(folder: string): void {
  for (const input of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(input, join(folder, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  runExpo(folder, ['prebuild', '--no-install']);
}

export function exportBundles(folder: string): void {
  // The Hermes compiler has no build for Linux on Arm, and the source maps need no bytecode.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', folder];
  runExpo('.', ['export', '--platform', 'ios', '--platform', 'android', ...options]);
}
