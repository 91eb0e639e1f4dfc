import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Comic, type Settings, settingsSchema } from '@spinetick/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { type Href, router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';

import { AppProviders } from '@/components/shell/app-providers';
import { createHttpBackend } from '@/data/backend/http-backend';
import { upsertComics } from '@/data/comics/comic-repository';
import { writeDatabase } from '@/data/database/database';
import { writeDocumentBase64 } from '@/data/files/document-files';
import { resumeQueue } from '@/data/scans/scan-queue';
import { registerServices } from '@/data/services';
import { openLibrary } from '@/data/startup';
import { writeStoredValue } from '@/data/stores/stored-value';
import { closeOverlay } from '@/lib/overlay';
import { hideToast } from '@/lib/toast';

import { buildAnalysis } from '../../support/library-builder';
import { openSqliteConnection } from '../../support/sqlite-connection';
import { setCameraPermission } from '../fakes/expo-image-picker';
import { encodeImage } from '../fakes/image-files';
import { handleRequest } from '../fakes/rct-networking';

// expo-router's testing library installs a Reanimated mock that lacks useReducedMotion.
jest.dontMock('react-native-reanimated');

export const API_URL = 'https://api.spinetick.test';
export const ROUTES_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile/src/app');

interface LaunchOptions {
  comics?: Comic[];
  settings?: Partial<Settings>;
  isCameraGranted?: boolean;
}

async function storeComics(comics: Comic[]): Promise<void> {
  const photo = encodeImage({ width: 1000, height: 1500 }).toString('base64');
  for (const comic of comics) await writeDocumentBase64(comic.photoPath, photo);
  await writeDatabase(['comics'], (sql) => upsertComics(sql, comics));
}

/** Advances the fake clock, and renders the updates that result. */
export async function advanceTime(milliseconds = 1000): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the app, with its real routes, on a device that holds only `comics` and `settings`. */
export async function launchApp({
  comics = [],
  settings,
  isCameraGranted = true,
}: LaunchOptions = {}): Promise<void> {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  await AsyncStorage.clear();
  await writeStoredValue(
    'settings',
    settingsSchema.parse({ disclaimerAccepted: true, ...settings }),
  );
  jest.mocked(openDatabaseAsync).mockResolvedValue(openSqliteConnection() as never);
  handleRequest.mockResolvedValue(buildAnalysis());
  setCameraPermission(isCameraGranted);
  closeOverlay();
  hideToast();

  registerServices({ backend: createHttpBackend(API_URL), billing: null });
  await openLibrary();
  resumeQueue();
  await storeComics(comics);
  renderRouter(ROUTES_DIRECTORY, { wrapper: AppProviders });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime();
}

export async function openRoute(href: string): Promise<void> {
  act(() => router.navigate(href as Href));
  await advanceTime();
}

/** Opens Scan with a viewfinder of 300 × 500 points, and presses the shutter. */
export async function takePhoto(): Promise<void> {
  await openRoute('/scan');
  fireEvent(await screen.findByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 300, height: 500 } },
  });
  await pressControl('Take photo');
}

/** Returns the URIs of the files in `directory` and its subdirectories. */
export function listFileUris(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}
