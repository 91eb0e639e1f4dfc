import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildComic } from '../support/library-builder';
import { advanceTime, launchApp, openRoute, pressControl, takePhoto } from './support/app-driver';

async function pressBackButton(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('Back leaves the crop step for the camera', async () => {
  await launchApp();
  await takePhoto();

  await pressBackButton();

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('Back leaves the camera for the library', async () => {
  await launchApp();
  await openRoute('/scan');

  await pressBackButton();

  expect(screen).toHavePathname('/');
});

test('Back leaves selection mode', async () => {
  await launchApp({ comics: [buildComic()] });
  await pressControl('Select');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('Back asks before it discards edits', async () => {
  const comic = buildComic();
  await launchApp({ comics: [comic] });
  await openRoute(`/comic/${comic.id}/edit`);
  fireEvent.changeText(screen.getByLabelText('Series'), 'Night Ferry');
  await advanceTime();

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('Back closes a sheet', async () => {
  await launchApp({ comics: [buildComic()] });
  await pressControl('Sort');

  // Android sends the key to the modal's window and not to BackHandler.
  fireEvent(screen.getByRole('heading', { name: 'Sort by' }), 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Sort by' })).not.toBeOnTheScreen();
});
