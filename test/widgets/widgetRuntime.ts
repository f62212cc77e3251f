import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { nodesOf } from './trees';

const PACKAGE = dirname(require.resolve('expo-widgets/package.json'));

/** Any other view is blank in a release build. */
const DRAWN_VIEWS = [
  ...readFileSync(join(PACKAGE, 'ios/Widgets/DynamicView.swift'), 'utf8').matchAll(/case "(.+)":/g),
].map(([, name]) => name);

/** The text that a release build makes of the layout in `targets/ios/<name>.tsx`. */
export function compiledLayout(name) {
  const { code } = transformFileSync(`targets/ios/${name}.tsx`, {
    envName: 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports[name];
}

/** With the script that an Xcode build runs, which itself needs only Node. */
function buildRuntime() {
  const folder = mkdtempSync(join(tmpdir(), 'sweephand-'));
  const output = join(folder, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      [join(PACKAGE, 'scripts/build-bundle.mjs'), process.cwd(), '--bundle-output', output],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    );
    return readFileSync(output, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Runs a compiled layout as the widget extension does, and returns the tree that iOS would draw. */
export function openWidgetRuntime() {
  const context = createContext();
  runInContext(buildRuntime(), context);

  return (layout, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    const drawn = context.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
    const roots = drawn.type ? [drawn] : Object.values(drawn);
    for (const { type } of roots.flatMap(nodesOf)) expect(DRAWN_VIEWS).toContain(type);
    return drawn;
  };
}
