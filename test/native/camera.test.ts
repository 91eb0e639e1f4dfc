import { act, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import { buildAnalysis } from '../support/library-builder';
import { readSensor } from './fakes/expo-camera';
import { requestCameraPermissionsAsync, setCameraPermission } from './fakes/expo-image-picker';
import { readImage } from './fakes/image-files';
import { handleRequest } from './fakes/rct-networking';
import {
  advanceTime,
  API_URL,
  launchApp,
  listFileUris,
  openRoute,
  pressControl,
  takePhoto,
} from './support/app-driver';

function getStoredPhotoUri(): string {
  return listFileUris(new Directory(Paths.document, 'photos'))[0];
}

async function scanCover(): Promise<void> {
  await launchApp();
  await takePhoto();
  await pressControl('Use photo');
}

async function returnToForeground(): Promise<void> {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });
}

describe('the camera permission', () => {
  test('is requested once the disclaimer is accepted', async () => {
    await launchApp({ settings: { disclaimerAccepted: false } });
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();

    await pressControl('I understand');

    expect(requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('leads to the system settings when it is denied', async () => {
    await launchApp({ isCameraGranted: false });
    await openRoute('/scan');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is read again when the app returns to the foreground', async () => {
    await launchApp({ isCameraGranted: false });
    await openRoute('/scan');

    setCameraPermission(true);
    await returnToForeground();

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('a capture', () => {
  test('is cropped to the guide frame and its margin', async () => {
    await scanCover();

    // The frame is 264 × 396 points at 8 pixels a point, and the margin adds 6% to each side.
    expect(readImage(getStoredPhotoUri()).actions).toContainEqual({
      crop: { originX: 317, originY: 225, width: 2366, height: 3550 },
    });
  });

  test('is kept whole when its orientation differs from the screen', async () => {
    readSensor.mockResolvedValueOnce({ width: 4000, height: 3000 });

    await scanCover();

    expect(readImage(getStoredPhotoUri())).toMatchObject({ width: 1600, height: 1200 });
  });

  test('is stored under the document directory with a longest edge of 1,600 pixels', async () => {
    await scanCover();

    expect(readImage(getStoredPhotoUri())).toMatchObject({ width: 1066, height: 1600 });
  });

  test('is uploaded as a React Native file part', async () => {
    await scanCover();

    const [request] = handleRequest.mock.calls[0];
    expect(request).toMatchObject({ method: 'POST', url: `${API_URL}/analyze` });
    expect(request.body.formData).toMatchObject([
      { fieldName: 'currency', string: 'USD' },
      { fieldName: 'photo', uri: getStoredPhotoUri(), headers: { 'content-type': 'image/jpeg' } },
    ]);
  });

  test('leaves the multipart content type and its boundary to the native client', async () => {
    await scanCover();

    const [request] = handleRequest.mock.calls[0];
    expect(request.headers).not.toHaveProperty('content-type');
  });

  test('leaves no file in the cache directory', async () => {
    await scanCover();

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('has its result announced to the screen reader', async () => {
    const latencyMs = 5000;
    handleRequest.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, latencyMs, buildAnalysis())),
    );
    await scanCover();

    await advanceTime(latencyMs);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Harbor Patrol #12, grade 5.0'),
    );
  });

  test('is repeated when the camera has no frame yet', async () => {
    await launchApp();
    readSensor.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_CAMERA_NOT_READY' }));

    await takePhoto();

    expect(screen.getByRole('heading', { name: 'Check the photo' })).toBeOnTheScreen();
  });
});

test('a 48-megapixel gallery photo is downscaled before it is rotated', async () => {
  await launchApp();
  await openRoute('/scan');

  await pressControl('Pick from gallery');
  await pressControl('Rotate');
  await pressControl('Use photo');

  expect(readImage(getStoredPhotoUri()).actions?.slice(0, 2)).toEqual([
    { resize: { width: 3072, height: 4096 } },
    { rotate: 90 },
  ]);
});

test('a scan fails with a timeout when the server does not respond', async () => {
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());

  await scanCover();

  expect(screen.getByText(/^The server took too long to answer/)).toBeOnTheScreen();
});
