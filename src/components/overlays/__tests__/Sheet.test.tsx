import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';
import { renderApp } from '@test/renderApp';

const modals = () => screen.UNSAFE_queryAllByType(Modal);

/** As the native stack reports it. */
const finishSliding = () =>
  act(async () => {
    const screens = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onAppear,
    );
    screens.at(-1).props.onAppear({ nativeEvent: {} });
  });

test('a sheet that comes with its screen waits on iOS until that has slid in', async () => {
  await renderApp();
  await finishSliding();
  await act(async () => router.navigate('/settings/sync?form=join'));
  expect(modals()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await finishSliding();
  expect(modals()).toHaveLength(1);
});
