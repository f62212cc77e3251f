import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { AppProvider } from '@/components/frame/AppProvider';
import { dropEndQuestion } from '@/flows/timerFlow';
import { questionStore } from '@/state/questionStore';
import { hideToast } from '@/state/toastStore';
import { testDevice, type DeviceOptions, type TestDevice } from './testDevice';

/** Shows a device's app at a route, under the current phone preset and fake timers. */
export async function renderDevice(device: TestDevice, initialUrl = '/') {
  hideToast();
  dropEndQuestion();
  questionStore.setState({ question: null });
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider app={device.app}>{children}</AppProvider>,
  });
  // renderRouter installs fresh fake timers, which drops the ticker. This starts it again.
  await act(async () => device.foreground.set(true));
  return device;
}

export async function renderApp(initialUrl = '/', options?: DeviceOptions) {
  jest.useFakeTimers();
  return renderDevice(await testDevice(options), initialUrl);
}

export const press = (name: string | RegExp, role = 'button', { times = 1 } = {}) =>
  act(async () => {
    const control = screen.getByRole(role, { name });
    for (let count = 0; count < times; count++) fireEvent.press(control);
  });

export const pressTab = (name: string) => press(name, Platform.OS === 'ios' ? 'button' : 'tab');

export async function goToTab(name: string) {
  await pressTab(name);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the device's clock, and lets the app's next tick notice. */
export async function waitUntil(device: TestDevice, time: string) {
  device.setTime(time);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
