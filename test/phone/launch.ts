// The library is loaded inside tests, where it could not add its hooks.
import '@testing-library/react-native/dont-cleanup-after-each';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { DIAL, pointAt, ringRadius } from '@/domain/dial/geometry';
import { settled } from '../settled';
import { startProcess } from './nativeModules';

/** What Metro makes of the root's `require.context`. */
function routesIn(folder, recursive, pattern) {
  const root = resolve('src', folder);
  const files = readdirSync(root, { recursive }).filter((file) => pattern.test(file));
  return Object.assign((key) => jest.requireActual(resolve(root, key)), {
    keys: () => files.map((file) => `./${file.replaceAll('\\', '/')}`),
  });
}

function dropWhatHermesLacks() {
  const inHermes = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl))
    if (!inHermes.includes(name)) delete Intl[name];
}

function runEntry() {
  dropWhatHermesLacks();
  const { AppRegistry } = jest.requireActual('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});
  // Each module has a `require` of its own, and they share only their prototype.
  const everyRequire = Object.getPrototypeOf(require);
  everyRequire.context = routesIn;
  try {
    jest.requireActual('../../index');
  } finally {
    delete everyRequire.context;
  }
  const [, getComponent] = register.mock.calls.findLast(([name]) => name === 'main');
  return getComponent();
}

let endProcess = () => {};

/** Leaves only what the native side holds. */
export function kill() {
  endProcess();
  endProcess = () => {};
  jest.resetModules();
}

/** Runs index.ts in a new module registry, React included, and shows what it registers. */
export async function launch(link?: string) {
  kill();
  // As in a release build. A development one would look for Metro.
  globalThis.__DEV__ = false;
  const native = startProcess(link);
  const now = Date.now();
  const library = jest.requireActual('@testing-library/react-native');
  // Loading the library sets the fake clock to the real time.
  jest.useFakeTimers({ now });
  const Main = runEntry();
  const { createElement } = jest.requireActual('react');
  const { State } = jest.requireActual('react-native-gesture-handler');
  const gestures = jest.requireActual('react-native-gesture-handler/jest-utils');

  async function happen(event) {
    await library.act(async () => void event());
    await library.act(settled);
    // A gesture takes its new callbacks in a task of its own.
    await library.act(() => jest.advanceTimersByTimeAsync(0));
  }
  function makeScreens() {
    library.render(createElement(Main));
    return library.act(settled);
  }
  await makeScreens();
  endProcess = () => {
    library.screen.unmount();
    native.end();
  };

  function touch(slot, degrees) {
    const size = library.screen.getByTestId('dial').props.style.width;
    const { x, y } = pointAt((ringRadius(slot) * size) / DIAL.size, degrees);
    return { x: x + size / 2, y: y + size / 2 };
  }

  return {
    shows: (text) => library.screen.findByText(text),
    until: (expectation) => library.waitFor(expectation),
    async press(name, role = 'button') {
      const control = await library.screen.findByRole(role, { name });
      await happen(() => library.fireEvent.press(control));
    },
    drag: (slot, degrees) =>
      happen(() =>
        gestures.fireGestureHandler(gestures.getByGestureTestId('sweep'), [
          { state: State.BEGAN, ...touch(slot, 0) },
          { state: State.ACTIVE, ...touch(slot, 0) },
          touch(slot, degrees),
          { state: State.END, ...touch(slot, degrees) },
        ]),
      ),
    happen,
    openLink: (url) => happen(() => native.openLink(url)),
    /** As Android does for a new activity, and iOS for a new scene. */
    remakeScreens() {
      library.screen.unmount();
      return makeScreens();
    },
  };
}
